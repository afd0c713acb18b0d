import { CodedError } from "../../../utils/CodedError";
import { CREATE_SCHEMA } from "./001-createSchema";

/** Index i upgrades version i to i + 1. A released migration is never edited. */
const MIGRATIONS = [CREATE_SCHEMA];

/** Applies each pending migration in its own transaction. */
export const migrateDatabase = async (connection) => {
  const { user_version: version } = await connection.getFirstAsync("PRAGMA user_version", []);
  if (version > MIGRATIONS.length) {
    throw new CodedError(
      "databaseTooNew",
      `Database user_version=${version} exceeds supported version=${MIGRATIONS.length}`,
    );
  }
  for (let index = version; index < MIGRATIONS.length; index += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
};
