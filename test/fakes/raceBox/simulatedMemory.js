import { encodeUint32, MESSAGE_IDS } from "../../../src/services/logger/messages";
import { encodePacket } from "../../../src/services/logger/packetFraming";
import { encodeSamplePayload } from "./samplePayload";

export const RECORDING_STATES = { stopped: 0, running: 1, paused: 2 };
export const MEMORY_CAPACITY = 196_608;
/** 15 records of 88 bytes every 22 ms are 60 KB/s. */
const TRANSFER_INTERVAL_MS = 22;
const RECORDS_PER_TRANSFER = 15;
const BURST_FACTOR = 60;
const FULL_ERASE_DURATION_MS = 120_000;
const ERASE_STEP_COUNT = 20;

export const encodeStateChange = (state) =>
  // The rate byte claims 1 Hz: real devices misreport it.
  encodePacket(MESSAGE_IDS.stateChange, [state, 0, 3, 0, 0, 0, 0, 0, 0, 0, 0, 0]);

/** A simulated logger's flash memory, with its download and erase operations. */
export const createSimulatedMemory = ({ clock, faults, sendBytes, sendReply, dropLink }) => {
  let records = [];
  let capacity = MEMORY_CAPACITY;
  let operation = null;
  let cancelStep = null;

  const endOperation = () => {
    cancelStep?.();
    operation = null;
  };

  const completeOperation = (messageId) => {
    endOperation();
    if (!faults.isFinalAckLost) sendReply(MESSAGE_IDS.ack, messageId);
  };

  /** Applies the faults that occur in the middle of a download. */
  const applyDownloadFaults = () => {
    if (faults.hasLateNack) sendReply(MESSAGE_IDS.nack, MESSAGE_IDS.gnssConfig);
    if (faults.downloadDropCount > 0) {
      faults.downloadDropCount -= 1;
      dropLink();
    }
  };

  const startDownload = () => {
    operation = "download";
    const remainingRecords = [...records];
    const middleIndex = Math.floor(records.length / 2);
    if (faults.corruptDownloadCount > 0) {
      faults.corruptDownloadCount -= 1;
      remainingRecords[middleIndex] = records[middleIndex].slice(1);
    }

    const factor = faults.hasDownloadBursts ? BURST_FACTOR : 1;
    const transferRecords = () => {
      const wasBeforeMiddle = remainingRecords.length > middleIndex;
      sendBytes(...remainingRecords.splice(0, RECORDS_PER_TRANSFER * factor));
      if (wasBeforeMiddle && remainingRecords.length <= middleIndex) applyDownloadFaults();
      if (operation === null) return;
      if (remainingRecords.length === 0) completeOperation(MESSAGE_IDS.download);
      else cancelStep = clock.scheduleTimeout(transferRecords, TRANSFER_INTERVAL_MS * factor);
    };
    sendBytes(encodePacket(MESSAGE_IDS.download, encodeUint32(records.length + 2)));
    cancelStep = clock.scheduleTimeout(transferRecords, TRANSFER_INTERVAL_MS);
  };

  const startErase = () => {
    operation = "erase";
    const stepMs =
      (200 + (FULL_ERASE_DURATION_MS * records.length) / MEMORY_CAPACITY) / ERASE_STEP_COUNT;
    const stepRecordCount = Math.ceil(records.length / ERASE_STEP_COUNT);
    const reportStep = (stepNumber) => {
      // The oldest records go first, so an interrupted erase leaves a recording without its start.
      if (stepNumber > 0) records = records.slice(stepRecordCount);
      sendBytes(encodePacket(MESSAGE_IDS.erase, [(100 * stepNumber) / ERASE_STEP_COUNT]));
      if (stepNumber === ERASE_STEP_COUNT / 2 && faults.eraseDropCount > 0) {
        faults.eraseDropCount -= 1;
        dropLink();
      }
      if (operation === null) return;
      if (stepNumber < ERASE_STEP_COUNT) {
        cancelStep = clock.scheduleTimeout(() => reportStep(stepNumber + 1), stepMs);
        return;
      }
      capacity = MEMORY_CAPACITY;
      completeOperation(MESSAGE_IDS.erase);
    };
    reportStep(0);
  };

  const isFull = () => records.length >= capacity;
  const storeStateChange = (state) => records.push(encodeStateChange(state));
  const storeSample = (sample) => {
    const isPaused = operation === "download" && faults.isStoragePausedDuringDownload;
    if (!isFull() && !isPaused)
      records.push(encodePacket(MESSAGE_IDS.storedSample, encodeSamplePayload(sample)));
  };

  return {
    startDownload,
    startErase,
    endOperation,
    storeSample,
    storeStateChange,
    /** Stores a recording that another app or the logger's button made. */
    storeRecording: (samples) => {
      storeStateChange(RECORDING_STATES.running);
      samples.forEach(storeSample);
      storeStateChange(RECORDING_STATES.stopped);
    },
    isFull,
    /** Lowers the capacity, so that the memory is full after freeRecordCount more records. */
    limitFreeRecords: (freeRecordCount) => {
      capacity = records.length + freeRecordCount;
    },
    getCapacity: () => capacity,
    listRecords: () => records,
    replaceRecords: (newRecords) => {
      records = newRecords;
    },
    getRecordCount: () => records.length,
    getOperation: () => operation,
  };
};
