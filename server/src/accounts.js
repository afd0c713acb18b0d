import { ApiError } from "./ApiError.js";
import { redeemCode } from "./emailCodes.js";
import { hashSecret, matchesHash } from "./secretHashes.js";
import { createSession, deleteAccountSessions, saveDeletedAccountTokens } from "./sessions.js";

export const PASSWORD_SCRYPT_COST = { N: 2 ** 14, r: 8, p: 5 };

/**
 * Creates the account on first use and resolves to a token. A `password` replaces the account's
 * password and ends its other sessions.
 */
export const signInWithCode = async (database, { email, code, password }, scryptCost) => {
  const passwordHash = password ? await hashSecret(password, scryptCost) : null;

  return redeemCode(database, { email, purpose: "signIn", code }, async (transaction) => {
    const { rows } = await transaction.query(
      `INSERT INTO accounts (email, password_hash) VALUES ($1, $2)
       ON CONFLICT (email) DO UPDATE SET password_hash = coalesce($2, accounts.password_hash)
       RETURNING id`,
      [email, passwordHash],
    );
    if (passwordHash) await deleteAccountSessions(transaction, rows[0].id);
    return createSession(transaction, rows[0].id);
  });
};

const matchesPassword = async (password, passwordHash, scryptCost) => {
  if (passwordHash) return matchesHash(password, passwordHash);
  // The same work without a stored hash keeps the response time from revealing an account.
  await hashSecret(password, scryptCost);
  return false;
};

/** Resolves to a token. */
export const signInWithPassword = async (database, { email, password }, scryptCost) => {
  const { rows } = await database.query("SELECT password_hash FROM accounts WHERE email = $1", [
    email,
  ]);
  const passwordHash = rows[0]?.password_hash;
  if (!(await matchesPassword(password, passwordHash, scryptCost)))
    throw new ApiError("invalidPassword");

  return database.runTransaction(async (transaction) => {
    // The password may have been reset, or the account deleted, during the comparison.
    const { rows: lockedRows } = await transaction.query(
      "SELECT id FROM accounts WHERE email = $1 AND password_hash = $2 FOR SHARE",
      [email, passwordHash],
    );
    if (lockedRows.length === 0) throw new ApiError("invalidPassword");
    return createSession(transaction, lockedRows[0].id);
  });
};

/** Deletes everything that is stored for `email`. Sessions follow by cascade. */
export const deleteAccount = async (transaction, email) => {
  await transaction.query("DELETE FROM email_codes WHERE email = $1", [email]);
  await saveDeletedAccountTokens(transaction, email);
  await transaction.query("DELETE FROM accounts WHERE email = $1", [email]);
};
