const SQL = `
CREATE INDEX countedStarts ON runs (driverId, treeType, startedAt)
  WHERE status = 'saved' AND quality = 'good' AND isExcluded = 0
    AND redLight = 0 AND reactionMs IS NOT NULL;
`;

/** Lets a driver's reaction trend read only the latest starts on each tree. */
export const indexCountedStarts = (connection) => connection.execAsync(SQL);
