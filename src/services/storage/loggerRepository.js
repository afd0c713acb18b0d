import { createRecord, getRecord, updateRecord } from "./records";
import { LOGGERS } from "./tables";

const getLogger = (reader, loggerId) => getRecord(reader, LOGGERS, loggerId);

/** Creates the logger or changes the given fields, and returns the stored record. */
export const saveLogger = async (transaction, fields) => {
  if ((await getLogger(transaction, fields.id)) === null)
    return createRecord(transaction, LOGGERS, fields);
  await updateRecord(transaction, LOGGERS, fields.id, fields);
  return getLogger(transaction, fields.id);
};
