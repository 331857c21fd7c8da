/*
 * The queue of a synced workspace is no table of its own. It is the notes and attachments that are `dirty`, which the
 * write of an edit sets, and the rows of `synced` that have lost theirs or are `sending`.
 */

const forgetLocal = (table: string) =>
  `CREATE TRIGGER queue_removed_${table} AFTER DELETE ON ${table} BEGIN
    UPDATE synced SET local_id = NULL WHERE local_id = old.id;
  END`;

const queueFolders = (name: string, event: string, row: 'new' | 'old') =>
  `CREATE TRIGGER queue_${name}_folder AFTER ${event} ON folders BEGIN
    UPDATE sync_links SET folders_changed = 1 WHERE workspace = ${row}.workspace AND NOT folders_changed;
  END`;

export default [
  // `name` is the workspace's as the server last had it.
  `CREATE TABLE sync_links (
    workspace INTEGER PRIMARY KEY REFERENCES workspaces ON DELETE CASCADE,
    server TEXT NOT NULL,
    account_id TEXT NOT NULL,
    remote_id TEXT NOT NULL,
    name TEXT NOT NULL,
    cursor TEXT,
    folders_version TEXT,
    folders_changed INTEGER NOT NULL DEFAULT 1
  )`,
  `CREATE TABLE synced_folders (
    workspace INTEGER PRIMARY KEY REFERENCES workspaces ON DELETE CASCADE,
    paths TEXT NOT NULL
  )`,

  // The version of each note and attachment that this device and the server last agreed on, under the server's `id`.
  // `content` is an attachment's hash, or a note's text where that is no longer the stored one. `sending` is a write
  // whose reply has not come.
  `CREATE TABLE synced (
    workspace INTEGER NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    local_id TEXT UNIQUE,
    remote_etag TEXT,
    path TEXT NOT NULL,
    trashed INTEGER NOT NULL,
    may_delete INTEGER NOT NULL DEFAULT 0,
    content TEXT,
    sending TEXT,
    UNIQUE (workspace, id)
  )`,
  `CREATE INDEX synced_sending ON synced (workspace) WHERE sending IS NOT NULL`,
  `CREATE INDEX synced_spare ON synced (workspace) WHERE kind = 'attachment' AND trashed`,
  `CREATE TRIGGER keep_synced_text BEFORE INSERT ON note_texts BEGIN
    UPDATE synced SET content = (SELECT text FROM note_texts WHERE note = new.note)
    WHERE local_id = (SELECT id FROM notes WHERE key = new.note) AND content IS NULL;
  END`,
  forgetLocal('notes'),
  forgetLocal('attachments'),
  queueFolders('added', 'INSERT', 'new'),
  queueFolders('moved', 'UPDATE OF path', 'new'),
  queueFolders('removed', 'DELETE', 'old'),

  `ALTER TABLE attachments ADD COLUMN unfetched INTEGER NOT NULL DEFAULT 0`,
  `CREATE INDEX notes_dirty ON notes (workspace, deleted_at) WHERE dirty`,
  `CREATE INDEX attachments_dirty ON attachments (workspace) WHERE dirty`,
  `CREATE INDEX notes_conflicts ON notes (workspace) WHERE deleted_at IS NULL AND instr(path, ' (conflict ')`,
];
