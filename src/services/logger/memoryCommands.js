import { CodedError } from "../../utils/CodedError";
import { decodeRecordingStatus, decodeUint32, MESSAGE_IDS } from "./messages";
import { createRecordingCollector } from "./recordingCollector";

const CANCEL_PAYLOAD = [0xff];
const ERASE_IDLE_TIMEOUT_MS = 8000;
const MAX_CORRUPT_DOWNLOAD_COUNT = 3;

export const readRecordingStatus = async (connection) =>
  decodeRecordingStatus(await connection.sendCommand({ messageId: MESSAGE_IDS.recordingStatus }));

const transferRecords = async (connection, storedCount, onProgress) => {
  const collector = createRecordingCollector();
  let maxRecordCount = null;
  let reportedPercent = 0;

  const handleData = (messageId, payload) => {
    if (messageId === MESSAGE_IDS.download) maxRecordCount = decodeUint32(payload);
    // Records that precede the header are the remainder of a cancelled download.
    if (maxRecordCount === null) return;

    collector.addRecord(messageId, payload);
    const percent = Math.min(Math.floor((100 * collector.getRecordCount()) / maxRecordCount), 100);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress(percent / 100);
    }
  };

  try {
    await connection.sendCommand({ messageId: MESSAGE_IDS.download, onData: handleData });
  } catch (error) {
    if (error.code !== "loggerTimeout") throw error;
    const isOnlyAckLost = collector.getRecordCount() >= storedCount;
    if (!isOnlyAckLost) {
      await connection.sendCommand({ messageId: MESSAGE_IDS.download, payload: CANCEL_PAYLOAD });
      throw error;
    }
  }
  if (maxRecordCount === null)
    throw new CodedError("loggerRefused", "Download was acknowledged without a header");
  return collector.listRecordings();
};

/**
 * Downloads the whole memory, again if bytes were corrupt. onProgress receives 0 to 1. Resolves to
 * { recordings, isDamaged }, where isDamaged means that the last attempt also lost records.
 */
export const downloadRecordings = async (connection, onProgress) => {
  const { storedCount } = await readRecordingStatus(connection);
  if (storedCount === 0) return { recordings: [], isDamaged: false };

  for (let attemptCount = 1; ; attemptCount += 1) {
    const skippedByteCount = connection.getSkippedByteCount();
    const recordings = await transferRecords(connection, storedCount, onProgress);
    const isDamaged = connection.getSkippedByteCount() !== skippedByteCount;
    if (!isDamaged || attemptCount === MAX_CORRUPT_DOWNLOAD_COUNT) return { recordings, isDamaged };
  }
};

export const eraseMemory = async (connection, onProgress) => {
  try {
    await connection.sendCommand({
      messageId: MESSAGE_IDS.erase,
      idleTimeoutMs: ERASE_IDLE_TIMEOUT_MS,
      onData: (messageId, [percent]) => {
        if (messageId === MESSAGE_IDS.erase) onProgress(percent / 100);
      },
    });
  } catch (error) {
    const isOnlyAckLost =
      error.code === "loggerTimeout" && (await readRecordingStatus(connection)).storedCount === 0;
    if (!isOnlyAckLost) throw error;
  }
};
