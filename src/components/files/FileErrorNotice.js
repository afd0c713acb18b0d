import { Notice } from "../Notice";
import { describeFileError } from "./fileErrorTexts";

/** Renders nothing while `error` is null. */
export const FileErrorNotice = ({ error, fallbackTitle }) =>
  error && <Notice icon="alert-circle" color="red" {...describeFileError(error, fallbackTitle)} />;
