import { createLoggerConnection } from "../../src/services/logger/loggerConnection";
import { readRecordingStatus } from "../../src/services/logger/memoryCommands";
import {
  decodeSample,
  encodeRecordingConfig,
  encodeUint32,
  MESSAGE_IDS,
} from "../../src/services/logger/messages";
import { createSecurityCodes } from "../../src/services/logger/securityCodes";
import { ignoreError, waitForDelay } from "../../src/utils/async";
import { createEmitter } from "../../src/utils/emitter";

const CANCEL_PAYLOAD = [0xff];
const ERASE_IDLE_TIMEOUT_MS = 8000;
/** The header and the checksum. */
const FRAMING_BYTE_COUNT = 8;

/**
 * @typedef {object} RawDownload
 * @property {number[][]} recordings The logger times, in ms, of the samples between state changes.
 * @property {number} stateChangeCount
 * @property {number} recordCount Samples and state changes.
 * @property {number} byteCount
 * @property {number} durationMs
 */

/** The logger's commands without LoggerLink's retries and fallbacks, which would hide a fault. */
export const createDiagnosticLink = ({ logger, transport, secureStorage, clock }) => {
  const samples = createEmitter();
  let connection = null;
  let announcementCount = 0;

  const sendCommand = (messageId, options) => connection.sendCommand({ messageId, ...options });
  const readStatus = () => readRecordingStatus(connection);
  const setRecording = (isEnabled) =>
    sendCommand(MESSAGE_IDS.recordingConfig, { payload: encodeRecordingConfig({ isEnabled }) });

  const unlockMemory = (code) => sendCommand(MESSAGE_IDS.unlock, { payload: encodeUint32(code) });
  const securityCodes = createSecurityCodes({ loggerLink: { unlockMemory }, secureStorage });

  const connect = async () => {
    connection = createLoggerConnection({
      loggerId: logger.id,
      transport,
      clock,
      onSample: samples.emit,
      onRecordingChange: () => {
        announcementCount += 1;
      },
      onClose: () => {},
    });
    await connection.openConnection();
    if ((await readStatus()).isLocked) await securityCodes.unlockWithStoredCode(logger);
  };

  /** Resolves to the { tMs, arrivalMs } of each live sample with a fix in the next durationMs. */
  const collectLiveSamples = async (durationMs) => {
    const arrivals = [];
    const unsubscribe = samples.subscribe(({ tMs, hasFix }) => {
      if (hasFix) arrivals.push({ tMs, arrivalMs: clock.getMonotonicMs() });
    });
    await waitForDelay(clock, durationMs);
    unsubscribe();
    return arrivals;
  };

  /** @returns {Promise<RawDownload>} */
  const downloadRecords = async () => {
    const groups = [[]];
    let byteCount = 0;
    const startMs = clock.getMonotonicMs();
    await sendCommand(MESSAGE_IDS.download, {
      onData: (messageId, payload) => {
        byteCount += payload.length + FRAMING_BYTE_COUNT;
        if (messageId === MESSAGE_IDS.stateChange) groups.push([]);
        if (messageId === MESSAGE_IDS.storedSample) groups.at(-1).push(decodeSample(payload).tMs);
      },
    });
    const stateChangeCount = groups.length - 1;
    return {
      recordings: groups.filter((times) => times.length > 0),
      stateChangeCount,
      recordCount: groups.flat().length + stateChangeCount,
      byteCount,
      durationMs: clock.getMonotonicMs() - startMs,
    };
  };

  /** Starts a download, and disconnects at its first packet. */
  const interruptDownload = async () => {
    let closePromise = null;
    const onData = () => {
      closePromise ??= connection.closeConnection();
    };
    await sendCommand(MESSAGE_IDS.download, { onData }).catch((error) => {
      if (closePromise === null) throw error;
    });
    await closePromise;
  };

  return {
    connect,
    disconnect: () => connection.closeConnection(),
    readStatus,
    collectLiveSamples,
    downloadRecords,
    interruptDownload,
    /** How many state-change messages have arrived outside a download. */
    getAnnouncementCount: () => announcementCount,
    requestGnssConfig: () => sendCommand(MESSAGE_IDS.gnssConfig),
    startRecording: () => setRecording(true),
    /** A full memory refuses the command, and has already stopped. */
    stopRecording: async () => {
      if ((await readStatus()).isRecording) await setRecording(false);
    },
    cancelDownload: () => sendCommand(MESSAGE_IDS.download, { payload: CANCEL_PAYLOAD }),
    eraseMemory: () =>
      sendCommand(MESSAGE_IDS.erase, { idleTimeoutMs: ERASE_IDLE_TIMEOUT_MS, onData: ignoreError }),
  };
};
