import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { parseLogFile } from "../src/services/logImport/parseLogFile";
import { analyzePasses } from "../src/services/timing/analyzePasses";

const analyzeFile = (path) => {
  if (!path) throw new Error("Usage: npm run --silent analyze -- <file>");
  const { samples } = parseLogFile(readFileSync(resolve(process.env.INIT_CWD ?? "", path), "utf8"));
  return analyzePasses(samples).map(({ samples: _, ...result }) => result);
};

try {
  console.log(JSON.stringify(analyzeFile(process.argv[2]), null, 2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
