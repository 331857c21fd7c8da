export default [
  // A cache of each note's terms, good while the revision is the note's. A change to how terms are made must empty it.
  `CREATE TABLE suggest_entries (
    note INTEGER PRIMARY KEY REFERENCES notes ON DELETE CASCADE,
    revision INTEGER NOT NULL,
    entries BLOB NOT NULL
  )`,

  `CREATE TABLE suggest_dismissed (
    note INTEGER NOT NULL REFERENCES notes ON DELETE CASCADE,
    tag TEXT NOT NULL,
    PRIMARY KEY (note, tag)
  ) WITHOUT ROWID`,

  // Auto-organize's notes. `proposal` is null until the note's turn has come.
  `CREATE TABLE suggest_queue (
    position INTEGER PRIMARY KEY,
    note INTEGER NOT NULL UNIQUE REFERENCES notes ON DELETE CASCADE,
    workspace INTEGER NOT NULL,
    settled INTEGER NOT NULL DEFAULT 0,
    proposal TEXT
  )`,
];
