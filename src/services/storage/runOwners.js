import { updateRecord } from "./records";

/**
 * Deletes a driver or vehicle. While any run refers to it through `runColumn`, the deletion is soft,
 * so that the run's timeslip keeps its name and setup.
 */
export const deleteRunOwner = async (transaction, { table, runColumn, id }) => {
  const run = await transaction.getFirst(`SELECT id FROM runs WHERE ${runColumn} = ? LIMIT 1`, [
    id,
  ]);
  if (run === null) await transaction.run(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
  else await updateRecord(transaction, table, id, { deletedAt: transaction.timestamp });
};
