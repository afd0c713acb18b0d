import { randomInt } from "node:crypto";
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from "../../src/services/account/accountRules.mjs";
import { ApiError } from "./ApiError.js";
import { hashSecret, matchesHash } from "./secretHashes.js";

const MAX_ATTEMPT_COUNT = 5;
/** A fast hash of six digits could be reversed by enumeration within the code's lifetime. */
const CODE_SCRYPT_COST = { N: 2 ** 14, r: 8, p: 1 };
/** Short enough for the response to arrive within the app's 8 s request timeout. */
const DELIVERY_WAIT_MS = 6000;

/** Settles with `delivery`, or resolves after DELIVERY_WAIT_MS and logs a later failure. */
const waitForDelivery = (delivery, logger) =>
  new Promise((resolve, reject) => {
    const timeout = setTimeout(() => {
      delivery.catch(({ diagnostics }) => logger.error({ diagnostics }, "slowDeliveryFailed"));
      resolve();
    }, DELIVERY_WAIT_MS);
    delivery.then(resolve, reject).finally(() => clearTimeout(timeout));
  });

/**
 * Emails a code for `purpose` ("signIn" or "deletion"), which replaces the previous one. The code is
 * stored last, so that a failed delivery leaves the previous code valid. A slow delivery counts as
 * sent, because its email can still arrive.
 */
export const issueCode = async (database, mailer, { email, purpose, logger }) => {
  await database.checkConnection();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  const codeHash = await hashSecret(code, CODE_SCRYPT_COST);
  await waitForDelivery(mailer.sendCode({ email, purpose, code }), logger);
  await database.query(
    `INSERT INTO email_codes (email, purpose, code_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))
     ON CONFLICT (email, purpose) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [email, purpose, codeHash, CODE_LIFETIME_MINUTES],
  );
};

/** Consumes a valid code and runs task(transaction) in the same transaction. */
export const redeemCode = async (database, { email, purpose, code }, task) => {
  // Counting before comparing keeps concurrent guesses within MAX_ATTEMPT_COUNT.
  const { rows } = await database.query(
    `UPDATE email_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND purpose = $2 AND attempt_count < $3 AND expires_at > now()
     RETURNING code_hash`,
    [email, purpose, MAX_ATTEMPT_COUNT],
  );
  const codeHash = rows[0]?.code_hash;
  if (!codeHash || !(await matchesHash(code, codeHash))) throw new ApiError("invalidCode");

  return database.runTransaction(async (transaction) => {
    // Of concurrent requests with the correct code, only one deletes the row.
    const { rowCount } = await transaction.query(
      "DELETE FROM email_codes WHERE email = $1 AND code_hash = $2",
      [email, codeHash],
    );
    if (rowCount === 0) throw new ApiError("invalidCode");
    return task(transaction);
  });
};

export const deleteExpiredCodes = (database) =>
  database.query("DELETE FROM email_codes WHERE expires_at <= now()");
