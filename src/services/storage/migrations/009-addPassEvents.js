/** Existing runs get their events when they are re-timed. */
export const addPassEvents = (connection) =>
  connection.execAsync("ALTER TABLE runs ADD COLUMN events TEXT NOT NULL DEFAULT '[]'");
