export default [
  `CREATE TABLE chat_threads (
    id TEXT PRIMARY KEY,
    workspace INTEGER NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    title TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  'CREATE INDEX chat_threads_recent ON chat_threads (workspace, updated_at)',
  `CREATE TABLE chat_messages (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    thread_id TEXT NOT NULL REFERENCES chat_threads ON DELETE CASCADE,
    role TEXT NOT NULL,
    text TEXT NOT NULL,
    context_note_ids TEXT NOT NULL,
    created_at INTEGER NOT NULL
  )`,
  'CREATE INDEX chat_messages_thread ON chat_messages (thread_id)',
];
