// Indexes from which the Audit, the Calendar and the Table can be counted and ordered without reading the notes' rows.

const live = 'WHERE deleted_at IS NULL';

export default [
  `ALTER TABLE notes ADD COLUMN unlinked INTEGER NOT NULL DEFAULT 0`,
  `UPDATE notes SET unlinked = 1
   WHERE NOT EXISTS (SELECT 1 FROM links WHERE source = key AND target IS NOT source)
     AND NOT EXISTS (SELECT 1 FROM links WHERE target = key AND target <> source)`,
  `CREATE INDEX notes_unlinked ON notes (workspace, updated_at) ${live} AND unlinked`,
  `CREATE INDEX notes_untagged ON notes (workspace, updated_at) ${live} AND tags = '[]'`,
  `CREATE INDEX notes_unfiled ON notes (workspace, updated_at) ${live} AND folder_id IS NULL`,
  `CREATE INDEX links_unresolved ON links (workspace, leaf) WHERE target IS NULL`,

  `DROP INDEX notes_created`,
  `CREATE INDEX notes_created ON notes (workspace, created_at, key, day) ${live}`,
  `DROP INDEX notes_order`,
  `CREATE INDEX notes_order ON notes (workspace, title_order, key, title, folder_id, tags, word_count) ${live}`,
];
