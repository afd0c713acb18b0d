export const DEMO_DRIVERS = {
  alex: { name: "Alex", racingNumber: "42" },
  jo: { name: "Jo", racingNumber: "11" },
};

/**
 * `settingValues` adds starter settings, by label. `model` holds the createPassModel options that the
 * vehicle's setup produces.
 */
export const DEMO_VEHICLES = {
  nova: {
    values: {
      name: "Blue Nova",
      class: "Outlaw",
      weightGrams: 2180,
      pinion: 22,
      spur: 84,
      tire: "Medium",
      battery: "2S 6000 mAh",
      motor: "3.5T",
      notes: "Rear diff rebuilt before the season. Check the wheelie bar screws after every night.",
    },
    settingValues: {
      "Launch power": 32,
      "Ramp time": 1.1,
      "Turbo timing": 20,
      Slipper: 4.5,
      "Wheelie bar": 3,
      "Tire prep": "Two coats",
    },
    model: { peakG: 2.44, topSpeedMps: 41 },
  },
  arrow: {
    values: {
      name: "Red Arrow",
      class: "1/7 speed",
      weightGrams: 5350,
      pinion: 27,
      spur: 39,
      tire: "Belted slicks",
      battery: "6S 5000 mAh",
      motor: "2050 kV",
    },
    model: { peakG: 1.2, topSpeedMps: 50 },
  },
  hornet: {
    values: {
      name: "Green Hornet",
      class: "13.5 Stock",
      weightGrams: 2050,
      pinion: 28,
      spur: 78,
      tire: "Soft",
      battery: "2S 5200 mAh",
      motor: "13.5T",
    },
    model: { peakG: 1.9, topSpeedMps: 27 },
  },
};

export const DEMO_OPPONENTS = {
  sam: {
    driver: { name: "Sam", racingNumber: "7" },
    vehicle: { name: "Black Widow" },
    model: { peakG: 2.62, topSpeedMps: 45 },
  },
  riley: {
    driver: { name: "Riley", racingNumber: "MW-888" },
    vehicle: { name: "Gold Rush" },
    model: { peakG: 2.45, topSpeedMps: 44 },
  },
};

const WHEELIE = { startMs: 150, durationMs: 650, peakDeg: 23 };

const createRunStep = (driverKey, vehicleKey) => (mode, options) => ({
  driverKey,
  vehicleKey,
  mode,
  ...options,
});
const runNova = createRunStep("alex", "nova");
const runArrow = createRunStep("alex", "arrow");
const runHornet = createRunStep("jo", "hornet");
const repeatStep = (count, step) => Array(count).fill(step);
const practiceTree = (treeType, reactionsMs) =>
  reactionsMs.map((reactionMs) => runNova("race", { treeType, reactionMs }));
const raceRiley = (reactionMs, opponentReactionMs) =>
  runNova("h2h", { opponentKey: "riley", treeType: "pro", reactionMs, opponentReactionMs });
const changeSetup = (vehicleKey, setupValues, model) => ({ vehicleKey, setupValues, model });
const setLaunchPower = (percent, peakG) => ({
  ...changeSetup("nova", {}, { peakG, topSpeedMps: 44 }),
  settingValues: { "Launch power": percent },
});
const testLaunchPower = (percent, peakG) => [
  setLaunchPower(percent, peakG),
  ...repeatStep(3, runNova("testTune")),
];

/** Blue Nova changes its gearing between race days, and sweeps its launch power within one. */
export const DEMO_RACE_DAYS = [
  {
    ageDays: 35,
    steps: [
      runNova("drag", { notes: "First outing of the season. Cold, dusty asphalt." }),
      ...repeatStep(3, runNova("drag")),
      ...repeatStep(3, runHornet("drag")),
      ...practiceTree("sportsman", [244]),
      ...practiceTree("instant", [352, 318]),
      runHornet("race", { reactionMs: -64 }),
      runHornet("race"),
    ],
  },
  {
    ageDays: 28,
    steps: [
      changeSetup("nova", { pinion: 24, tire: "Soft belted" }, { peakG: 2.56, topSpeedMps: 43 }),
      ...repeatStep(3, runNova("testTune")),
      runNova("testTune", { fault: "sampleGap", notes: "Ran the lane beside the trees." }),
      ...practiceTree("sportsman", [206, 222]),
      ...practiceTree("pro", [268]),
      raceRiley(281, 122),
      ...repeatStep(2, runArrow("speedRun")),
    ],
  },
  {
    ageDays: 14,
    steps: [
      changeSetup("nova", { pinion: 26 }, { peakG: 2.32, topSpeedMps: 48 }),
      runNova("testTune", { notes: "Bogs off the line, and the motor came back hot." }),
      ...repeatStep(3, runNova("testTune")),
      changeSetup("hornet", { pinion: 30 }, { peakG: 1.92, topSpeedMps: 29 }),
      ...repeatStep(3, runHornet("testTune")),
      runHornet("drag", { fault: "recordingMissing" }),
    ],
  },
  {
    ageDays: 7,
    steps: [
      changeSetup("nova", { pinion: 24, battery: "2S 8200 mAh" }, { peakG: 2.6, topSpeedMps: 44 }),
      ...repeatStep(3, runNova("drag")),
      ...testLaunchPower(28, 2.36),
      ...testLaunchPower(30, 2.49),
      ...testLaunchPower(34, 2.5),
      ...testLaunchPower(36, 2.25),
      setLaunchPower(32, 2.6),
      ...repeatStep(2, runHornet("race")),
      ...practiceTree("instant", [296]),
      raceRiley(192, 214),
      raceRiley(168, 187),
      runNova("h2h", { reactionMs: 204, opponentReactionMs: 131 }),
      runNova("h2h", { reactionMs: 152, opponentReactionMs: -27 }),
      runNova("h2h", { fault: "peerLost" }),
    ],
  },
  {
    ageDays: 0,
    steps: [
      changeSetup("arrow", { pinion: 31 }, { peakG: 1.2, topSpeedMps: 59 }),
      runArrow("speedRun", { notes: "Light tailwind. Still pulling at the end." }),
      changeSetup("nova", { weightGrams: 2140 }, { peakG: 2.6, topSpeedMps: 44 }),
      runNova("testTune", { model: { driftM: 2.9 }, tags: ["crossed"] }),
      runNova("testTune", { model: { noseUp: WHEELIE }, tags: ["wheelie"] }),
      runNova("testTune", {
        model: { driveLoss: { startMs: 500, durationMs: 350, fraction: 0.75 } },
        tags: ["spun"],
        isExcluded: true,
      }),
      runHornet("drag", { fault: "sampleGap" }),
      runNova("testTune", {
        fault: "endsShort",
        model: { noseUp: { ...WHEELIE, peakDeg: 41 } },
        tags: ["wheelie", "lifted"],
        notes: "Wheelied and lifted.",
      }),
      runHornet("drag", { model: { liftAtM: 27 }, tags: ["lifted"] }),
      runNova("race", { reactionMs: -38, dialMs: 2200 }),
      runNova("h2h", { reactionMs: 96, opponentReactionMs: 178 }),
      changeSetup("nova", { pinion: 23 }, { peakG: 2.8, topSpeedMps: 41 }),
      runNova("drag"),
      runNova("race", { dialMs: 2100, notes: "Fresh prep. Dead straight." }),
    ],
  },
];
