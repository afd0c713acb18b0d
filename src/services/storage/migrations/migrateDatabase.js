import { CodedError } from "../../../utils/CodedError";
import { runInTransaction } from "../transactions";
import { createSchema } from "./001-createSchema";
import { storeDerivedFacts } from "./002-storeDerivedFacts";
import { addRunCorrections } from "./003-addRunCorrections";
import { addTracks } from "./004-addTracks";
import { addCustomSettings } from "./005-addCustomSettings";
import { addRecordingBounds } from "./006-addRecordingBounds";
import { indexCountedStarts } from "./007-indexCountedStarts";
import { addTimingVersion } from "./008-addTimingVersion";
import { addPassEvents } from "./009-addPassEvents";
import { addDial } from "./010-addDial";
import { indexTrackFilters } from "./011-indexTrackFilters";

/**
 * The function at index i upgrades an expo-sqlite connection from version i to i + 1. A released
 * migration is never edited, and uses no repository, because those follow the newest schema.
 */
const MIGRATIONS = [
  createSchema,
  storeDerivedFacts,
  addRunCorrections,
  addTracks,
  addCustomSettings,
  addRecordingBounds,
  indexCountedStarts,
  addTimingVersion,
  addPassEvents,
  addDial,
  indexTrackFilters,
];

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
    await runInTransaction(connection, async () => {
      await MIGRATIONS[index](connection);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
};
