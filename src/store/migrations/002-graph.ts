export default [
  // `node` is a note's key, or the folded name of a note that is linked to but not yet written.
  `CREATE TABLE graph_places (
    workspace INTEGER NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    node NOT NULL,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    pinned INTEGER NOT NULL,
    cluster INTEGER NOT NULL,
    PRIMARY KEY (workspace, node)
  ) WITHOUT ROWID`,
];
