import { createTimer } from "../../utils/timer";
import { createCommandChannel } from "./commandChannel";
import { decodeSample, decodeStateChange, MESSAGE_IDS, SAMPLE_PAYLOAD_LENGTH } from "./messages";
import { createPacketFramer } from "./packetFraming";

/** A logger that loses power stays "connected" for seconds or longer, so silence closes the link. */
const SILENCE_TIMEOUT_MS = 2500;

/** The state of one connection. A new one is created each time, so no partial packet survives. */
export const createLoggerConnection = ({
  loggerId,
  transport,
  clock,
  onSample,
  onRecordingChange,
  onClose,
}) => {
  const channel = createCommandChannel({
    writeBytes: (bytes) => transport.writeBytes(loggerId, bytes),
    clock,
  });
  const framer = createPacketFramer((messageId, payload) => {
    if (messageId === MESSAGE_IDS.stateChange && !channel.isStreaming())
      onRecordingChange(decodeStateChange(payload));
    else if (messageId !== MESSAGE_IDS.liveSample) channel.handlePacket(messageId, payload);
    else if (payload.length === SAMPLE_PAYLOAD_LENGTH) onSample(decodeSample(payload));
  });
  let isClosed = false;
  let lastArrivalMs = clock.getMonotonicMs();
  const silenceTimer = createTimer(clock);

  const closeConnection = async () => {
    if (isClosed) return;
    isClosed = true;
    silenceTimer.cancelTimeout();
    channel.closeChannel();
    onClose();
    await transport.disconnect(loggerId);
  };

  /** A download or an erase pauses live samples and has its own timeout. */
  const checkSilence = () => {
    const silenceMs = channel.isStreaming() ? 0 : clock.getMonotonicMs() - lastArrivalMs;
    if (silenceMs >= SILENCE_TIMEOUT_MS) closeConnection();
    else silenceTimer.startTimeout(checkSilence, Math.ceil(SILENCE_TIMEOUT_MS - silenceMs));
  };

  const handleBytes = (bytes) => {
    if (isClosed) return;
    lastArrivalMs = clock.getMonotonicMs();
    framer.pushBytes(bytes);
  };

  const openConnection = async () => {
    await transport.connect(loggerId, { onBytes: handleBytes, onDisconnect: closeConnection });
    lastArrivalMs = clock.getMonotonicMs();
    checkSilence();
  };

  return {
    openConnection,
    closeConnection,
    sendCommand: channel.sendCommand,
    getSkippedByteCount: framer.getSkippedByteCount,
  };
};
