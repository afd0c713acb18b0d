import { format } from "date-fns/format";

const FLUSH_THRESHOLD_LENGTH = 256 * 1024;

/** Returns a name such as "slipline-backup-2027-01-09-1942.json", in local time. */
export const buildFileName = (subject, epochMs, extension) =>
  `slipline-${subject}-${format(epochMs, "yyyy-MM-dd-HHmm")}.${extension}`;

/** Resolves to the file that writeContent(appendText) fills. After a failure, no file remains. */
export const writeOutputFile = async (files, name, writeContent) => {
  const file = await files.createOutputFile(name);
  let pendingText = "";

  const appendText = async (text) => {
    if (pendingText.length >= FLUSH_THRESHOLD_LENGTH) {
      await file.appendText(pendingText);
      pendingText = "";
    }
    pendingText += text;
  };

  try {
    await writeContent(appendText);
    await file.appendText(pendingText);
    return file;
  } catch (error) {
    await file.delete();
    throw error;
  }
};
