import { createSlice } from "@reduxjs/toolkit";

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: {
    units: "imperial",
    textScale: 1,
    isVoiceEnabled: true,
    isHapticsEnabled: true,
    isHandsFreeEnabled: false,
    treeType: "sportsman",
    /** The dial-in of each vehicle's next Race, in ms, by vehicle id. */
    dialsMs: {},
    /** Zero-based index of the page on which the tutorial resumes. */
    tutorialPage: 0,
    tutorialDone: false,
    hasSeenTutorial: false,
    selectedVehicleId: null,
    rememberedLoggerId: null,
    lastBackupAt: null,
    /** Identifies this installation to Head-to-Head opponents. */
    deviceId: null,
  },
  reducers: {
    updatePreferences: (state, action) => ({ ...state, ...action.payload }),
  },
});

export const { updatePreferences } = preferencesSlice.actions;

export const selectPreferences = (state) => state.preferences;
export const selectDialMs = (state, vehicleId) => state.preferences.dialsMs[vehicleId] ?? null;
