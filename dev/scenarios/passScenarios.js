import { convertSpeeds } from "../../src/services/logImport/logUnits";
import { readLogFile } from "../../src/services/logImport/readLogFile";
import { buildReplaySamples } from "../../test/fakes/raceBox/logReplay";

const replayLogFile = async ({ driver, services }) => {
  const file = await services.files.pickFile();
  if (file === null) return;
  const { recordings, speedUnit } = await readLogFile(file);
  driver.setNextPass({ logSamples: buildReplaySamples(convertSpeeds(recordings[0], speedUnit)) });
};

export const PASS_SCENARIOS = {
  "Replay a log file": replayLogFile,
  "Red light": ({ driver }) => driver.setNextPass({ startStateName: "countdown" }),
  "Creeps on the ambers": ({ driver }) =>
    driver.setNextPass({ behavior: "creep", startStateName: "countdown" }),
  "Leaves before the ambers": ({ driver }) => driver.setNextPass({ startStateName: "staged" }),
  "Rolling burnout first": ({ driver }) => driver.setNextPass({ behavior: "burnoutFirst" }),
  "Drives to the line": ({ driver }) => driver.setNextPass({ behavior: "driveToLine" }),
  "Two passes out of range": ({ driver }) =>
    driver.setNextPass({ behavior: "twoPassesOutOfRange" }),
  "Loses drive": ({ driver }) => driver.setNextPass({ behavior: "driveLoss" }),
  "Lifts early": ({ driver }) => driver.setNextPass({ behavior: "lift" }),
  "Raises its nose": ({ driver }) => driver.setNextPass({ behavior: "noseUp" }),
  "Drifts right": ({ driver }) => driver.setNextPass({ behavior: "offLine" }),
  "Ends short": ({ driver }) => driver.setNextPass({ behavior: "short" }),
  "Turns round": ({ driver }) => driver.setNextPass({ behavior: "turning" }),
  "Loses the satellites": ({ driver }) => driver.setNextPass({ behavior: "degraded" }),
  "Stranded for 70 s": ({ driver }) => driver.setNextPass({ behavior: "stranded" }),
  "Parks 15 m from the line": ({ driver }) => driver.setNextPass({ behavior: "parksAway" }),
  "Stays on the line": ({ driver }) => driver.setNextPass({ behavior: "stationary" }),
};
