import { describeFiles, RECORDING_PATTERN } from "./describeFiles";

describeFiles((path) => /^unit.(?!adapters)/.test(path) && !RECORDING_PATTERN.test(path));
