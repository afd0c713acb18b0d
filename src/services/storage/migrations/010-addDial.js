export const addDial = (connection) =>
  connection.execAsync("ALTER TABLE runs ADD COLUMN dialMs INTEGER");
