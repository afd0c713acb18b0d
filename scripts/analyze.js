import { readFile, stat } from "node:fs/promises";
import { resolve } from "node:path";
import { analyzeLog } from "../src/services/logImport/analyzeLog";
import { convertResult } from "../src/services/logImport/conversion";
import { readLogFile } from "../src/services/logImport/parseLogFile";

const analyzeFile = async (relativePath) => {
  if (!relativePath) throw new Error("Usage: npm run --silent analyze -- <file>");
  const path = resolve(process.env.INIT_CWD ?? "", relativePath);
  const { size } = await stat(path);
  const log = await readLogFile({ size, readText: () => readFile(path, "utf8") });
  const analyses = await analyzeLog(log, "drag");
  return analyses.map((analysis) => convertResult(analysis, { altitudeUnit: log.altitudeUnit }));
};

analyzeFile(process.argv[2]).then(
  (results) => console.log(JSON.stringify(results, null, 2)),
  (error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
