import { createTaskQueue } from "../../utils/async";
import { createEmitter } from "../../utils/emitter";
import { migrateDatabase } from "./migrations/migrateDatabase";

/**
 * Migrates an expo-sqlite connection and wraps it. All work goes through one queue, because any
 * statement issued during withTransactionAsync would join that transaction. A task must therefore
 * never call `read` or `write` itself.
 */
export const openDatabase = async ({ connection, clock, createId }) => {
  await connection.execAsync("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;");
  await migrateDatabase(connection);

  const enqueueTask = createTaskQueue();
  const commits = createEmitter();
  const reader = {
    getAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    getFirst: (sql, parameters = []) => connection.getFirstAsync(sql, parameters),
  };

  const runTransaction = async (task) => {
    let result;
    await connection.withTransactionAsync(async () => {
      result = await task({
        ...reader,
        run: (sql, parameters = []) => connection.runAsync(sql, parameters),
        timestamp: clock.getEpochMs(),
        createId,
      });
    });
    return result;
  };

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
