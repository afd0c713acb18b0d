import { getDocumentAsync } from "expo-document-picker";
import { parseLogFile } from "../../src/services/logImport/parseLogFile";
import { buildReplaySamples } from "../../test/fakes/raceBox/logReplay";

const replayLogFile = async ({ driver }) => {
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return;
  const { samples } = parseLogFile(await (await fetch(assets[0].uri)).text());
  driver.setNextPass({ logSamples: buildReplaySamples(samples) });
};

export const PASS_SCENARIOS = {
  "Replay a log file": replayLogFile,
  "Red light": ({ driver }) => driver.setNextPass({ isRedLight: true }),
  "Ends short": ({ driver }) => driver.setNextPass({ behavior: "short" }),
  "Loses the satellites": ({ driver }) => driver.setNextPass({ behavior: "degraded" }),
  "Stranded for 70 s": ({ driver }) => driver.setNextPass({ behavior: "stranded" }),
  "Stays on the line": ({ driver }) => driver.setNextPass({ behavior: "stationary" }),
};
