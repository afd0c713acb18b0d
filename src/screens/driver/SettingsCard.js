import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ListCard } from "../../components/ListCard";
import { OptionsModal } from "../../components/OptionsModal";
import { SettingsRow } from "../../components/SettingsRow";
import { TUTORIAL_PAGES } from "../../components/tutorial/tutorialPages";
import { ROUTES } from "../../constants/routes";
import { TEXT_SCALES } from "../../constants/theme";
import { useLoggerState } from "../../hooks/useLogger";
import { usePreferences } from "../../hooks/usePreferences";
import { joinDetails } from "../../utils/formatting";
import { UNIT_SYSTEMS } from "../../utils/units";
import { SoundModal } from "./SoundModal";

const describeUnits = ({ speedLabel, lengthLabel }) => joinDetails(speedLabel, lengthLabel);

const UNIT_OPTIONS = [
  { value: "imperial", label: "Imperial", description: describeUnits(UNIT_SYSTEMS.imperial) },
  { value: "metric", label: "Metric", description: describeUnits(UNIT_SYSTEMS.metric) },
];

const describeSound = ({ isVoiceEnabled, isHapticsEnabled }) => {
  if (isVoiceEnabled) return isHapticsEnabled ? "On" : "Voice only";
  return isHapticsEnabled ? "Vibration only" : "Off";
};

const describeTutorial = ({ tutorialDone, tutorialPage }) =>
  tutorialDone ? "Done" : `Page ${tutorialPage + 1} of ${TUTORIAL_PAGES.length}`;

export const SettingsCard = () => {
  const navigation = useNavigation();
  const { setPreferences, ...preferences } = usePreferences();
  const logger = useLoggerState((state) => state.logger);
  const [modalName, setModalName] = useState(null);

  const handleCloseModal = () => setModalName(null);

  return (
    <>
      <ListCard>
        <SettingsRow
          icon="bluetooth"
          color="blue"
          label="Logger"
          value={logger?.model ?? "Not connected"}
          onPress={() => navigation.navigate(ROUTES.loggerSetup)}
        />
        <SettingsRow
          icon="ruler"
          color="purple"
          label="Units"
          value={describeUnits(UNIT_SYSTEMS[preferences.units])}
          onPress={() => setModalName("units")}
        />
        <SettingsRow
          icon="format-size"
          color="purple"
          label="Text size"
          value={TEXT_SCALES.find(({ value }) => value === preferences.textScale)?.label}
          onPress={() => setModalName("textSize")}
        />
        <SettingsRow
          icon="volume-high"
          color="purple"
          label="Sound and voice"
          value={describeSound(preferences)}
          onPress={() => setModalName("sound")}
        />
        <SettingsRow
          icon="school-outline"
          color="orange"
          label="Tutorial"
          value={describeTutorial(preferences)}
          onPress={() => navigation.navigate(ROUTES.tutorial)}
        />
        <SettingsRow
          icon="information-outline"
          color="secondaryText"
          label="About"
          onPress={() => navigation.navigate(ROUTES.about)}
        />
      </ListCard>
      <OptionsModal
        isVisible={modalName === "units"}
        title="Units"
        options={UNIT_OPTIONS}
        value={preferences.units}
        onChange={(units) => setPreferences({ units })}
        onClose={handleCloseModal}
      />
      <OptionsModal
        isVisible={modalName === "textSize"}
        title="Text size"
        options={TEXT_SCALES}
        value={preferences.textScale}
        onChange={(textScale) => setPreferences({ textScale })}
        onClose={handleCloseModal}
      />
      <SoundModal isVisible={modalName === "sound"} onClose={handleCloseModal} />
    </>
  );
};
