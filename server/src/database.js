import { fileURLToPath } from "node:url";
import { runner as runMigrations } from "node-pg-migrate";
import { Client, DatabaseError, Pool } from "pg";
import { ApiError } from "./ApiError.js";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));
/** Short enough for a 503 to arrive within the app's 8 s request timeout. */
const TIMEOUT_MS = 5000;
/** SQLSTATE prefixes: connection, read-only standby, resources, operator intervention. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|25006|53|57)/;

const rethrowDatabaseError = (error) => {
  const isOutage = !(error instanceof DatabaseError) || OUTAGE_SQLSTATE_PATTERN.test(error.code);
  if (!isOutage) throw error;
  throw new ApiError("databaseUnavailable", { diagnostics: error.message || error.code });
};

/** Applies pending migrations to the current schema. `runnerOptions` go to node-pg-migrate. */
export const migrateDatabase = async (databaseUrl, runnerOptions) => {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: TIMEOUT_MS });
  await client.connect().catch((error) => {
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    const { rows } = await client.query("SELECT current_schema()");
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      migrationsSchema: rows[0].current_schema,
      migrationsTable: "migrations",
      singleTransaction: true,
      log: () => {},
      ...runnerOptions,
    });
  } finally {
    await client.end();
  }
};

/** A connection pool that reports an outage as ApiError "databaseUnavailable". */
export const openDatabase = (databaseUrl, logger) => {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  // An "error" event without a listener ends the process. The pool emits it for an idle client. A
  // client in use emits it itself, and its query then reports the failure.
  pool.on("error", ({ message }) => logger.warn({ diagnostics: message }, "idleConnectionLost"));
  pool.on("connect", (client) => client.on("error", () => {}));

  const runTransaction = async (task) => {
    const client = await pool.connect().catch(rethrowDatabaseError);
    const query = (text, values) => client.query(text, values).catch(rethrowDatabaseError);
    try {
      await query("BEGIN");
      const result = await task({ query });
      await query("COMMIT");
      client.release();
      return result;
    } catch (error) {
      // Closes the connection, which rolls back without waiting for an unresponsive server.
      client.release(true);
      throw error;
    }
  };

  return {
    query: (text, values) => pool.query(text, values).catch(rethrowDatabaseError),
    checkConnection: () => pool.query("SELECT 1").catch(rethrowDatabaseError),
    runTransaction,
    close: () => pool.end(),
  };
};
