// The notes that were indexed under rules of reading which have changed since. A later change adds them again.
export default [
  'CREATE TABLE stale_notes (note INTEGER PRIMARY KEY REFERENCES notes ON DELETE CASCADE)',
  'INSERT INTO stale_notes SELECT key FROM notes',
];
