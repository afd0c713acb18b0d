import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;

const deriveKey = promisify(scrypt);

/** Resolves to "scrypt:N:r:p:salt:key", so that a stored hash outlives a change of the cost. */
export const hashSecret = async (secret, { N, r, p }) => {
  const salt = randomBytes(SALT_BYTE_COUNT).toString("base64");
  const key = await deriveKey(secret, salt, KEY_BYTE_COUNT, { N, r, p });
  return ["scrypt", N, r, p, salt, key.toString("base64")].join(":");
};

export const matchesHash = async (secret, hash) => {
  const [, N, r, p, salt, expectedKey] = hash.split(":");
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  const key = await deriveKey(secret, salt, KEY_BYTE_COUNT, cost);
  return timingSafeEqual(key, Buffer.from(expectedKey, "base64"));
};
