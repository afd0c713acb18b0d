/**
 * Resolves to task() after the commit. SQLite may roll back by itself on a full disk, and
 * withTransactionAsync would then issue a second ROLLBACK, whose error replaces the original one.
 */
export const runInTransaction = async (connection, task) => {
  await connection.execAsync("BEGIN");
  try {
    const result = await task();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    if (await connection.isInTransactionAsync()) await connection.execAsync("ROLLBACK");
    throw error;
  }
};
