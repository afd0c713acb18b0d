/** Keeps a multi-row INSERT far below SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_ROW_COUNT = 200;

const serializeValue = (table, column, value) => {
  if (table.booleanColumns.includes(column)) return value ? 1 : 0;
  if (value == null) return null;
  return table.jsonColumns.includes(column) ? JSON.stringify(value) : value;
};

const listParameters = (table, record) =>
  table.columns.map((column) =>
    serializeValue(table, column, record[column] ?? table.defaults[column]),
  );

/** Returns "(?, ?, ?)" with one placeholder for each value. */
const buildPlaceholders = (values) => `(${values.map(() => "?").join(", ")})`;

const buildInsertSql = (table, rowCount) => {
  const rows = Array(rowCount).fill(buildPlaceholders(table.columns));
  return `INSERT INTO ${table.name} (${table.columns.join(", ")}) VALUES ${rows.join(", ")}`;
};

/** Converts the table's boolean and JSON columns. A null row stays null. */
export const parseRow = (table, row) => {
  if (row === null) return null;
  const record = { ...row };
  for (const column of table.booleanColumns) record[column] = row[column] === 1;
  for (const column of table.jsonColumns) record[column] = JSON.parse(row[column]);
  return record;
};

/** `clauses` is the SQL that follows the table name. */
export const selectRecords = async (reader, table, clauses = "", parameters = []) => {
  const rows = await reader.getAll(`SELECT * FROM ${table.name} ${clauses}`, parameters);
  return rows.map((row) => parseRow(table, row));
};

export const selectFirstRecord = async (reader, table, clauses, parameters = []) =>
  parseRow(
    table,
    await reader.getFirst(`SELECT * FROM ${table.name} ${clauses} LIMIT 1`, parameters),
  );

export const getRecord = (reader, table, id) =>
  selectFirstRecord(reader, table, "WHERE id = ?", [id]);

export const insertRecords = async (transaction, table, records) => {
  for (let index = 0; index < records.length; index += INSERT_BATCH_ROW_COUNT) {
    const batch = records.slice(index, index + INSERT_BATCH_ROW_COUNT);
    const parameters = [];
    for (const record of batch) parameters.push(...listParameters(table, record));
    await transaction.run(buildInsertSql(table, batch.length), parameters);
  }
};

/** Inserts the record, or overwrites every column of the one with its id. `updatedAt` is kept as given. */
export const upsertRecord = (transaction, table, record) => {
  const assignments = table.columns
    .filter((column) => column !== "id")
    .map((column) => `${column} = excluded.${column}`);
  return transaction.run(
    `${buildInsertSql(table, 1)} ON CONFLICT (id) DO UPDATE SET ${assignments.join(", ")}`,
    listParameters(table, record),
  );
};

/** Inserts a record with a new id and timestamps, unless `fields` has its own, and returns it. */
export const createRecord = async (transaction, table, fields) => {
  const { timestamp, createId } = transaction;
  const record = { id: createId(), createdAt: timestamp, updatedAt: timestamp, ...fields };
  await insertRecords(transaction, table, [record]);
  return getRecord(transaction, table, record.id);
};

/**
 * Changes the given columns, and writes nothing when they already hold those values. A change
 * always advances `updatedAt`, even after the phone's clock was set back.
 */
export const updateRecord = async (transaction, table, id, fields) => {
  const columns = table.columns.filter(
    (column) => column !== "updatedAt" && fields[column] !== undefined,
  );
  if (columns.length === 0) return;

  const values = columns.map((column) => serializeValue(table, column, fields[column]));
  const assignments = columns.map((column) => `${column} = ?`).join(", ");
  const hasChange = columns.map((column) => `${column} IS NOT ?`).join(" OR ");
  await transaction.run(
    `UPDATE ${table.name} SET ${assignments}, updatedAt = MAX(?, updatedAt + 1)
     WHERE id = ? AND (${hasChange})`,
    [...values, transaction.timestamp, id, ...values],
  );
};

/** The row stays, so that old timeslips keep their names and a restore cannot bring it back. */
export const softDeleteRecord = (transaction, table, id) =>
  updateRecord(transaction, table, id, { deletedAt: transaction.timestamp });
