/*
 * Rows are known outside the store by `id`, a uuid. Tables refer to workspaces and notes by the integer `key`, which
 * keeps their indexes small. Names, links, tags, properties and search rows exist only for notes outside the Trash.
 */

const counted = (row: 'new' | 'old', sign: '+' | '-') => `
  UPDATE workspaces SET
    note_count = note_count ${sign} (${row}.deleted_at IS NULL),
    favorite_count = favorite_count ${sign} (${row}.deleted_at IS NULL AND ${row}.favorite),
    trash_count = trash_count ${sign} (${row}.deleted_at IS NOT NULL)
  WHERE key = ${row}.workspace;
  UPDATE folders SET note_count = note_count ${sign} 1 WHERE id = ${row}.folder_id;`;

const live = 'WHERE deleted_at IS NULL';

export default [
  `CREATE TABLE workspaces (
    key INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    provider TEXT,
    remote_path TEXT,
    smb_host TEXT,
    smb_share TEXT,
    credential_ref TEXT NOT NULL,
    last_sync_at INTEGER,
    sync_state TEXT NOT NULL DEFAULT 'idle',
    note_count INTEGER NOT NULL DEFAULT 0,
    favorite_count INTEGER NOT NULL DEFAULT 0,
    trash_count INTEGER NOT NULL DEFAULT 0
  )`,

  `CREATE TABLE preferences (
    workspace INTEGER NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    name TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (workspace, name)
  )`,

  `CREATE TABLE folders (
    id TEXT PRIMARY KEY,
    workspace INTEGER NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    parent_id TEXT,
    name TEXT NOT NULL,
    path TEXT NOT NULL,
    path_key TEXT NOT NULL,
    note_count INTEGER NOT NULL DEFAULT 0,
    created_at INTEGER NOT NULL,
    UNIQUE (workspace, path_key)
  ) WITHOUT ROWID`,

  // `day` is set only where the header or the file's name gives one. A note in the Trash keeps its path, but is in
  // no folder. `aliases` and `tags` are JSON arrays.
  `CREATE TABLE notes (
    key INTEGER PRIMARY KEY AUTOINCREMENT,
    workspace INTEGER NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    deleted_at INTEGER,
    updated_at INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    touched_at INTEGER NOT NULL,
    id TEXT NOT NULL UNIQUE,
    folder_id TEXT,
    format TEXT NOT NULL,
    favorite INTEGER NOT NULL,
    day TEXT,
    word_count INTEGER NOT NULL,
    tasks_done INTEGER NOT NULL,
    tasks_total INTEGER NOT NULL,
    header_warning INTEGER NOT NULL,
    revision INTEGER NOT NULL DEFAULT 1,
    dirty INTEGER NOT NULL DEFAULT 1,
    letters INTEGER NOT NULL,
    path TEXT NOT NULL,
    path_key TEXT NOT NULL,
    title TEXT NOT NULL,
    title_key TEXT NOT NULL,
    title_order TEXT NOT NULL,
    aliases TEXT NOT NULL,
    spelling TEXT NOT NULL,
    tags TEXT NOT NULL,
    snippet TEXT NOT NULL
  )`,
  `CREATE UNIQUE INDEX notes_title ON notes (workspace, title_key) ${live}`,
  `CREATE UNIQUE INDEX notes_path ON notes (workspace, path_key, path) ${live}`,
  `CREATE INDEX notes_spelling ON notes (workspace, letters, spelling) ${live}`,
  `CREATE INDEX notes_order ON notes (workspace, title_order) ${live}`,
  `CREATE INDEX notes_updated ON notes (workspace, updated_at) ${live}`,
  `CREATE INDEX notes_created ON notes (workspace, created_at) ${live}`,
  `CREATE INDEX notes_touched ON notes (workspace, touched_at) ${live}`,
  `CREATE INDEX notes_day ON notes (workspace, day) ${live} AND day IS NOT NULL`,
  `CREATE INDEX notes_favorite ON notes (workspace, updated_at) ${live} AND favorite`,
  `CREATE INDEX notes_folder ON notes (folder_id, updated_at)`,
  `CREATE INDEX notes_trash ON notes (workspace, deleted_at) WHERE deleted_at IS NOT NULL`,
  `CREATE TRIGGER count_added_note AFTER INSERT ON notes BEGIN ${counted('new', '+')} END`,
  `CREATE TRIGGER count_removed_note AFTER DELETE ON notes BEGIN ${counted('old', '-')} END`,
  `CREATE TRIGGER count_changed_note AFTER UPDATE OF folder_id, favorite, deleted_at ON notes
   WHEN (old.folder_id, old.favorite, old.deleted_at) IS NOT (new.folder_id, new.favorite, new.deleted_at)
   BEGIN ${counted('old', '-')} ${counted('new', '+')} END`,

  // `text` is the whole file; `plain` is its words without markup, from which search results are quoted.
  `CREATE TABLE note_texts (
    note INTEGER PRIMARY KEY REFERENCES notes ON DELETE CASCADE,
    text TEXT NOT NULL,
    plain TEXT NOT NULL
  )`,

  // A draft is `text`, or without one the note's stored text, with `splices` applied to its body.
  `CREATE TABLE drafts (
    note INTEGER PRIMARY KEY REFERENCES notes ON DELETE CASCADE,
    saved_at INTEGER NOT NULL,
    format TEXT NOT NULL,
    text TEXT,
    splices TEXT
  )`,

  `CREATE TABLE snapshots (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    note INTEGER NOT NULL REFERENCES notes ON DELETE CASCADE,
    created_at INTEGER NOT NULL,
    format TEXT NOT NULL,
    word_count INTEGER NOT NULL,
    path TEXT NOT NULL,
    text TEXT NOT NULL
  )`,
  `CREATE INDEX snapshots_note ON snapshots (note)`,

  // A `leaf` is the last name of a link's target, folded. A note is listed under each leaf that may lead to it.
  `CREATE TABLE names (
    note INTEGER NOT NULL REFERENCES notes ON DELETE CASCADE,
    leaf TEXT NOT NULL,
    workspace INTEGER NOT NULL,
    PRIMARY KEY (note, leaf)
  ) WITHOUT ROWID`,
  `CREATE INDEX names_leaf ON names (workspace, leaf)`,

  // One row for each distinct target that a note names. `target` is null while the link is unresolved.
  `CREATE TABLE links (
    source INTEGER NOT NULL REFERENCES notes ON DELETE CASCADE,
    position INTEGER NOT NULL,
    target INTEGER,
    workspace INTEGER NOT NULL,
    kind TEXT NOT NULL,
    target_title TEXT NOT NULL,
    leaf TEXT NOT NULL,
    PRIMARY KEY (source, position)
  ) WITHOUT ROWID`,
  `CREATE INDEX links_target ON links (target)`,
  `CREATE INDEX links_leaf ON links (workspace, leaf)`,

  // A note tagged a/b also has a row for a, with `own` = 0, so that a parent finds and counts its children's notes.
  `CREATE TABLE note_tags (
    note INTEGER NOT NULL REFERENCES notes ON DELETE CASCADE,
    tag TEXT NOT NULL,
    own INTEGER NOT NULL,
    workspace INTEGER NOT NULL,
    PRIMARY KEY (note, tag)
  ) WITHOUT ROWID`,
  `CREATE INDEX note_tags_tag ON note_tags (workspace, tag)`,
  `CREATE TABLE tags (
    workspace INTEGER NOT NULL,
    name TEXT NOT NULL,
    note_count INTEGER NOT NULL,
    PRIMARY KEY (workspace, name)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER count_added_tag AFTER INSERT ON note_tags BEGIN
    INSERT INTO tags VALUES (new.workspace, new.tag, 1) ON CONFLICT DO UPDATE SET note_count = note_count + 1;
  END`,
  `CREATE TRIGGER count_removed_tag AFTER DELETE ON note_tags BEGIN
    DELETE FROM tags WHERE workspace = old.workspace AND name = old.tag AND note_count = 1;
    UPDATE tags SET note_count = note_count - 1 WHERE workspace = old.workspace AND name = old.tag;
  END`,

  // The header's top-level values as text, under their lower-case key. A list has a row for each item.
  `CREATE TABLE properties (
    note INTEGER NOT NULL REFERENCES notes ON DELETE CASCADE,
    name TEXT NOT NULL,
    position INTEGER NOT NULL,
    value TEXT NOT NULL,
    workspace INTEGER NOT NULL,
    PRIMARY KEY (note, name, position)
  ) WITHOUT ROWID`,
  `CREATE INDEX properties_value ON properties (workspace, name, value)`,

  // Both are keyed by the note, and are given text that `indexText` has already folded and split.
  `CREATE VIRTUAL TABLE search_text USING fts5 (
    words, content = '', contentless_delete = 1, tokenize = 'ascii'
  )`,
  `CREATE VIRTUAL TABLE search_titles USING fts5 (
    words, content = '', contentless_delete = 1, tokenize = 'ascii', prefix = '1 2 3'
  )`,

  `CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    workspace INTEGER NOT NULL REFERENCES workspaces ON DELETE CASCADE,
    note_id TEXT,
    path TEXT NOT NULL,
    leaf TEXT NOT NULL,
    storage_key TEXT NOT NULL,
    kind TEXT NOT NULL,
    mime TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    dirty INTEGER NOT NULL DEFAULT 1,
    UNIQUE (workspace, path)
  )`,
  `CREATE INDEX attachments_leaf ON attachments (workspace, leaf)`,

  // The file names that a note refers to. One that it no longer refers to stays, with `dropped_at`, for its snapshots.
  `CREATE TABLE media_uses (
    note INTEGER NOT NULL REFERENCES notes ON DELETE CASCADE,
    leaf TEXT NOT NULL,
    workspace INTEGER NOT NULL,
    dropped_at INTEGER,
    PRIMARY KEY (note, leaf)
  ) WITHOUT ROWID`,
  `CREATE INDEX media_uses_leaf ON media_uses (workspace, leaf)`,
  `CREATE INDEX media_uses_dropped ON media_uses (dropped_at) WHERE dropped_at IS NOT NULL`,
];
