import { describeFiles, RECORDING_PATTERN } from "./describeFiles";

describeFiles((path) => RECORDING_PATTERN.test(path));
