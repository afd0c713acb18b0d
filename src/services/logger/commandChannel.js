import { createTaskQueue } from "../../utils/async";
import { CodedError } from "../../utils/CodedError";
import { createTimer } from "../../utils/timer";
import { MESSAGE_IDS } from "./messages";
import { encodePacket } from "./packetFraming";

export const RESPONSE_TIMEOUT_MS = 3000;

/**
 * Runs one command at a time over one connection. Rejects with the codes "loggerRefused",
 * "loggerTimeout" and "loggerDisconnected".
 */
export const createCommandChannel = ({ writeBytes, clock }) => {
  const enqueueTask = createTaskQueue();
  const responseTimer = createTimer(clock);
  let pendingCommand = null;
  let isClosed = false;

  const startCommand = ({ messageId, payload, onData, idleTimeoutMs = RESPONSE_TIMEOUT_MS }) =>
    new Promise((resolve, reject) => {
      const failCommand = (code, cause) =>
        reject(new CodedError(code, `messageId=0x${messageId.toString(16)}: ${cause}`));
      const restartTimeout = () =>
        responseTimer.startTimeout(
          () => failCommand("loggerTimeout", `no response within timeoutMs=${idleTimeoutMs}`),
          idleTimeoutMs,
        );

      pendingCommand = { messageId, onData, resolve, failCommand, restartTimeout };
      restartTimeout();
      if (isClosed) failCommand("loggerDisconnected", "connection is closed");
      else
        writeBytes(encodePacket(messageId, payload)).catch(() =>
          failCommand("loggerDisconnected", "write failed"),
        );
    }).finally(() => {
      responseTimer.cancelTimeout();
      pendingCommand = null;
    });

  const handlePacket = (messageId, payload) => {
    const command = pendingCommand;
    if (!command) return;

    // ACK and NACK name their command, so a late reply to another command is ignored.
    if (messageId === MESSAGE_IDS.ack || messageId === MESSAGE_IDS.nack) {
      if (payload[1] !== command.messageId) return;
      if (messageId === MESSAGE_IDS.ack) command.resolve(null);
      else command.failCommand("loggerRefused", "NACK");
    } else if (command.onData) {
      command.restartTimeout();
      command.onData(messageId, payload);
    } else if (messageId === command.messageId) {
      command.resolve(payload);
    }
  };

  return {
    /** Resolves to the response payload, or null on ACK. With `onData`, packets stream until the ACK. */
    sendCommand: (options) => enqueueTask(() => startCommand(options)),
    handlePacket,
    closeChannel: () => {
      isClosed = true;
      pendingCommand?.failCommand("loggerDisconnected", "connection closed before the response");
    },
    /** Whether a download or an erase is under way. */
    isStreaming: () => pendingCommand?.onData !== undefined,
  };
};
