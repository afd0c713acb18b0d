import { createTaskQueue } from "../../utils/async";
import { createEmitter } from "../../utils/emitter";
import { migrateDatabase } from "./migrations/migrateDatabase";
import { runInTransaction } from "./transactions";

/** Without a limit, the write-ahead log keeps the size of the largest restore. */
const MAX_WAL_BYTES = 8 * 1024 * 1024;

/**
 * Migrates an expo-sqlite connection and wraps it. All work goes through one queue, because any
 * statement issued during a transaction would join that transaction. A task must therefore never
 * call `read` or `write` itself.
 */
export const openDatabase = async ({ connection, clock, createId }) => {
  await connection.execAsync(
    `PRAGMA journal_mode = WAL; PRAGMA journal_size_limit = ${MAX_WAL_BYTES}; PRAGMA foreign_keys = ON;`,
  );
  await migrateDatabase(connection);

  const enqueueTask = createTaskQueue();
  const commits = createEmitter();
  const reader = {
    getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    getFirst: (sql, parameters = []) => connection.getFirstAsync(sql, parameters),
  };

  const runTransaction = (task) =>
    runInTransaction(connection, () =>
      task({
        ...reader,
        run: (sql, parameters = []) => connection.runAsync(sql, parameters),
        timestamp: clock.getEpochMs(),
        createId,
      }),
    );

  return {
    /** Resolves to task(reader). */
    read: (task) => enqueueTask(() => task(reader)),
    /** Resolves to task(transaction) after the commit. `isSilent` skips the onCommit listeners. */
    write: async (task, { isSilent = false } = {}) => {
      const result = await enqueueTask(() => runTransaction(task));
      if (!isSilent) commits.emit();
      return result;
    },
    onCommit: commits.subscribe,
  };
};
