import { createHash, randomBytes } from "node:crypto";
import { ApiError } from "./ApiError.js";

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_DAYS = 90;

const hashToken = (token) => createHash("sha256").update(token).digest();

/** Resolves to the new session's token. */
export const createSession = async (transaction, accountId) => {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
  await transaction.query(
    `INSERT INTO sessions (token_hash, account_id, expires_at)
     VALUES ($1, $2, now() + make_interval(days => $3))`,
    [hashToken(token), accountId, SESSION_LIFETIME_DAYS],
  );
  return token;
};

/** Resolves to { accountId, email, expiresAt }, or rejects with "invalidToken". */
export const loadSession = async (database, token) => {
  const { rows } = await database.query(
    `SELECT account_id AS "accountId", email, expires_at AS "expiresAt"
     FROM sessions JOIN accounts ON accounts.id = account_id
     WHERE token_hash = $1 AND expires_at > now()`,
    [hashToken(token)],
  );
  if (rows.length === 0) throw new ApiError("invalidToken");
  return rows[0];
};

export const deleteSession = (database, token) =>
  database.query("DELETE FROM sessions WHERE token_hash = $1", [hashToken(token)]);

export const deleteAccountSessions = (transaction, accountId) =>
  transaction.query("DELETE FROM sessions WHERE account_id = $1", [accountId]);

export const deleteExpiredSessions = (database) =>
  database.query("DELETE FROM sessions WHERE expires_at <= now()");
