import { resolve } from "node:path";
import { analyzeLog } from "../src/services/logImport/analyzeLog";
import { convertResult } from "../src/services/logImport/conversion";
import { readLogFile } from "../src/services/logImport/readLogFile";
import { openDiskFile } from "./diskFile";

const analyzeFile = async (relativePath) => {
  if (!relativePath) throw new Error("Usage: npm run --silent analyze -- <file>");
  const log = await readLogFile(
    await openDiskFile(resolve(process.env.INIT_CWD ?? "", relativePath)),
  );
  const analyses = await analyzeLog(log, "drag");
  for (const { launchAt, qualityReasons } of analyses.filter(({ isUntimed }) => isUntimed))
    console.error(`The run at launchAt=${launchAt} cannot be timed: reason=${qualityReasons[0]}`);
  return analyses
    .filter(({ isUntimed }) => !isUntimed)
    .map((analysis) => convertResult(analysis, { altitudeUnit: log.altitudeUnit }));
};

analyzeFile(process.argv[2]).then(
  (results) => console.log(JSON.stringify(results, null, 2)),
  (error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
