export default {
  title: 'History',
  snapshots: 'Snapshots',
  allSnapshots: 'All snapshots',
  restore: 'Restore',
  restored: 'Snapshot restored. The text it replaced is in History.',
  takeNow: 'Take a snapshot now',
  kept: 'History has the note as it is now.',
  view: { label: 'Preview', changes: 'Changes', text: 'Full text' },
  changes_one: 'Restoring makes {{count, number}} change to the current text.',
  changes_other:
    'Restoring makes {{count, number}} changes to the current text.',
  same: 'This snapshot is the same as the current text.',
  sameWords: 'It reads the same. Only the spacing or the format differs.',
  blank: 'The note was empty.',
  empty: {
    title: 'No snapshots yet',
    message:
      'Quipu takes one every 10 minutes while you write, and before a restore, a conversion or a replace-all. It keeps the last 30.',
  },
  diff: {
    more: 'Show more',
    add: 'Add “{{added}}”',
    remove: 'Remove “{{removed}}”',
    replace: 'Replace “{{removed}}” with “{{added}}”',
  },
};
