import { concatenateBytes } from "../../utils/bytes";

// A packet is B5 62, class, id, payload length (uint16), payload, two checksum bytes.
const SYNC_BYTES = [0xb5, 0x62];
export const RACEBOX_CLASS = 0xff;
const HEADER_LENGTH = 6;
const CHECKSUM_LENGTH = 2;
const MAX_PAYLOAD_LENGTH = 504;

/** UBX 8-bit Fletcher over bytes[startIndex, endIndex), returned as a little-endian uint16. */
const computeChecksum = (bytes, startIndex, endIndex) => {
  let sumA = 0;
  let sumB = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    sumA += bytes[index];
    sumB += sumA;
  }
  return (sumA & 0xff) | ((sumB & 0xff) << 8);
};

const readUint16 = (bytes, index) => bytes[index] | (bytes[index + 1] << 8);

const isHeaderAt = (bytes, index) =>
  bytes[index] === SYNC_BYTES[0] &&
  bytes[index + 1] === SYNC_BYTES[1] &&
  bytes[index + 2] === RACEBOX_CLASS &&
  readUint16(bytes, index + 4) <= MAX_PAYLOAD_LENGTH;

export const encodePacket = (messageId, payload = []) => {
  const payloadEndIndex = HEADER_LENGTH + payload.length;
  const packet = new Uint8Array(payloadEndIndex + CHECKSUM_LENGTH);
  packet.set([...SYNC_BYTES, RACEBOX_CLASS, messageId, payload.length & 0xff, payload.length >> 8]);
  packet.set(payload, HEADER_LENGTH);
  const checksum = computeChecksum(packet, SYNC_BYTES.length, payloadEndIndex);
  packet.set([checksum & 0xff, checksum >> 8], payloadEndIndex);
  return packet;
};

/**
 * Reassembles notifications and calls onPacket(messageId, payload) for each valid packet.
 * Corrupt bytes and other message classes are skipped one byte at a time, so no later packet is lost.
 */
export const createPacketFramer = (onPacket) => {
  let pendingBytes = new Uint8Array(0);
  let skippedByteCount = 0;

  const pushBytes = (notification) => {
    const bytes = concatenateBytes([pendingBytes, notification]);
    let index = 0;
    while (index + HEADER_LENGTH <= bytes.length) {
      if (isHeaderAt(bytes, index)) {
        const payloadEndIndex = index + HEADER_LENGTH + readUint16(bytes, index + 4);
        if (payloadEndIndex + CHECKSUM_LENGTH > bytes.length) break;

        const checksum = computeChecksum(bytes, index + SYNC_BYTES.length, payloadEndIndex);
        if (checksum === readUint16(bytes, payloadEndIndex)) {
          onPacket(bytes[index + 3], bytes.subarray(index + HEADER_LENGTH, payloadEndIndex));
          index = payloadEndIndex + CHECKSUM_LENGTH;
          continue;
        }
      }
      index += 1;
      skippedByteCount += 1;
    }
    pendingBytes = bytes.subarray(index);
  };

  return { pushBytes, getSkippedByteCount: () => skippedByteCount };
};
