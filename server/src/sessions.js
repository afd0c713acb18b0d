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

const isDeletedAccountToken = async (database, token) => {
  const { rowCount } = await database.query(
    "SELECT FROM deleted_account_tokens WHERE token_hash = $1 AND expires_at > now()",
    [hashToken(token)],
  );
  return rowCount > 0;
};

/** Resolves to { accountId, email, expiresAt }, or rejects with "accountDeleted" or "invalidToken". */
export const loadSession = async (database, token) => {
  const { rows } = await database.query(
    `SELECT account_id AS "accountId", email, expires_at AS "expiresAt"
     FROM sessions JOIN accounts ON accounts.id = account_id
     WHERE token_hash = $1 AND expires_at > now()`,
    [hashToken(token)],
  );
  if (rows.length > 0) return rows[0];
  const isAccountDeleted = await isDeletedAccountToken(database, token);
  throw new ApiError(isAccountDeleted ? "accountDeleted" : "invalidToken");
};

export const deleteSession = (database, token) =>
  database.query("DELETE FROM sessions WHERE token_hash = $1", [hashToken(token)]);

export const deleteAccountSessions = (transaction, accountId) =>
  transaction.query("DELETE FROM sessions WHERE account_id = $1", [accountId]);

/** Lets loadSession tell a deleted account from an expired session, until each token expires. */
export const saveDeletedAccountTokens = (transaction, email) =>
  transaction.query(
    `INSERT INTO deleted_account_tokens (token_hash, expires_at)
     SELECT token_hash, expires_at FROM sessions JOIN accounts ON accounts.id = account_id
     WHERE email = $1
     ON CONFLICT DO NOTHING`,
    [email],
  );

export const deleteExpiredSessions = async (database) => {
  await database.query("DELETE FROM sessions WHERE expires_at <= now()");
  await database.query("DELETE FROM deleted_account_tokens WHERE expires_at <= now()");
};
