import { CodedError } from "../../utils/CodedError";
import { createEmitter } from "../../utils/emitter";
import { createLoggerConnection } from "./loggerConnection";
import { findLoggerModel } from "./loggerModels";
import { downloadRecordings, eraseMemory, readRecordingStatus } from "./memoryCommands";
import {
  decodeGnssConfig,
  encodeGnssConfig,
  encodeRecordingConfig,
  encodeUint32,
  MESSAGE_IDS,
} from "./messages";

/**
 * @typedef {object} LoggerLink One logger at a time. Commands reject with a CodedError, and each
 *   `on` function returns the function that unsubscribes.
 * @property {() => Promise<void>} requestAccess Asks for the Bluetooth permissions.
 * @property {(listener: Function) => Function} onAccessChange Bluetooth was switched on or off.
 * @property {(onLogger: Function, onError: Function) => Function} startScan Reports rssi in dBm.
 * @property {(loggerId: string) => Promise<object>} connect Resolves to model, name and firmware.
 * @property {() => Promise<void>} disconnect
 * @property {(listener: Function) => Function} onSample Each live Sample, up to 25 a second.
 * @property {(listener: Function) => Function} onRecordingChange Reports { isStopped } of onboard recording.
 * @property {(listener: Function) => Function} onDisconnect Also after a failed `connect`.
 * @property {() => Promise<object | null>} readGnssConfig
 * @property {(config: object) => Promise<void>} writeGnssConfig
 * @property {(securityCode: number) => Promise<void>} unlockMemory
 * @property {() => Promise<void>} startRecording
 * @property {() => Promise<void>} stopRecording
 * @property {() => Promise<object>} readRecordingStatus storedCount and capacity count records.
 * @property {(onProgress: Function) => Promise<object>} downloadRecordings Progress is 0 to 1.
 * @property {(onProgress: Function) => Promise<void>} eraseMemory Progress is 0 to 1.
 */

const removePadding = (text) => text.replaceAll("\0", "").trim();

const readLoggerDetails = async (transport, loggerId) => {
  const information = await transport.readDeviceInformation(loggerId);
  const loggerModel = findLoggerModel(information.model);
  if (!loggerModel?.hasMemory) {
    throw new CodedError(
      "unsupportedModel",
      `model="${removePadding(information.model)}" has no onboard memory`,
    );
  }
  const serialNumber = removePadding(information.serialNumber);
  return {
    ...loggerModel,
    id: loggerId,
    name: `${loggerModel.model} ${serialNumber}`,
    serialNumber,
    firmware: removePadding(information.firmware),
  };
};

/** LoggerLink: the RaceBox protocol over a byte transport (see adapters/bleTransport.js). */
export const createLoggerLink = ({ transport, clock }) => {
  const samples = createEmitter();
  const recordingChanges = createEmitter();
  const disconnections = createEmitter();
  let connection = null;

  const getConnection = () => {
    if (!connection)
      throw new CodedError("loggerDisconnected", "No logger connection has been opened");
    return connection;
  };

  const sendCommand = async (messageId, payload) =>
    getConnection().sendCommand({ messageId, payload });

  const startScan = (onLogger, onError) =>
    transport.startScan(({ id, name, rssi }) => {
      const loggerModel = findLoggerModel(name);
      if (loggerModel) onLogger({ ...loggerModel, id, name, rssi });
    }, onError);

  const disconnect = async () => connection?.closeConnection();

  const connect = async (loggerId) => {
    await disconnect();
    const newConnection = createLoggerConnection({
      loggerId,
      transport,
      clock,
      onSample: samples.emit,
      onRecordingChange: recordingChanges.emit,
      onClose: disconnections.emit,
    });
    connection = newConnection;
    try {
      await newConnection.openConnection();
      return await readLoggerDetails(transport, loggerId);
    } catch (error) {
      await newConnection.closeConnection();
      throw error;
    }
  };

  /** Resolves to null on a NACK. Firmware older than 3.3 may not answer at all: see hasGnssConfig. */
  const readGnssConfig = async () => {
    try {
      return decodeGnssConfig(await sendCommand(MESSAGE_IDS.gnssConfig));
    } catch (error) {
      if (error.code === "loggerRefused") return null;
      throw error;
    }
  };

  return {
    requestAccess: transport.requestAccess,
    onAccessChange: transport.onAccessChange,
    startScan,
    connect,
    disconnect,
    onSample: samples.subscribe,
    onRecordingChange: recordingChanges.subscribe,
    onDisconnect: disconnections.subscribe,
    readGnssConfig,
    writeGnssConfig: (config) => sendCommand(MESSAGE_IDS.gnssConfig, encodeGnssConfig(config)),
    unlockMemory: (securityCode) => sendCommand(MESSAGE_IDS.unlock, encodeUint32(securityCode)),
    startRecording: () =>
      sendCommand(MESSAGE_IDS.recordingConfig, encodeRecordingConfig({ isEnabled: true })),
    stopRecording: () =>
      sendCommand(MESSAGE_IDS.recordingConfig, encodeRecordingConfig({ isEnabled: false })),
    readRecordingStatus: async () => readRecordingStatus(getConnection()),
    downloadRecordings: async (onProgress) => downloadRecordings(getConnection(), onProgress),
    eraseMemory: async (onProgress) => eraseMemory(getConnection(), onProgress),
  };
};
