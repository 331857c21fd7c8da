import { setting, STEP } from './ooxml';

const KINDS = ['bullet', 'task', 'number'] as const;
const BULLETS = ['•', '◦', '–'];

export const LIST_LEVELS = 9;

type ListKind = (typeof KINDS)[number];

function levelXml(kind: ListKind, level: number): string {
  // A task's mark is a checkbox in its text, which can be ticked.
  const mark = {
    bullet: BULLETS[level % 3],
    task: '\u200b',
    number: `%${level + 1}.`,
  };
  return (
    `<w:lvl w:ilvl="${level}">${setting('start', 1)}` +
    setting('numFmt', kind === 'number' ? 'decimal' : 'bullet') +
    (kind === 'task' ? setting('suff', 'nothing') : '') +
    `${setting('lvlText', mark[kind])}${setting('lvlJc', 'left')}` +
    `<w:pPr><w:ind w:left="${STEP * (level + 1)}" w:hanging="${STEP}"/></w:pPr></w:lvl>`
  );
}

/** The lists of a document. Each numbered list counts by itself; the others share their marks. */
export class Numbering {
  private readonly lists = [
    setting('abstractNumId', 0),
    setting('abstractNumId', 1),
  ];

  readonly bullets = 1;
  readonly tasks = 2;

  numbered(level: number, start: number): number {
    return this.lists.push(
      `${setting('abstractNumId', 2)}<w:lvlOverride w:ilvl="${level}">${setting('startOverride', start)}</w:lvlOverride>`,
    );
  }

  toXml(): string {
    const kinds = KINDS.map((kind, id) => {
      const levels = Array.from({ length: LIST_LEVELS }, (_, level) =>
        levelXml(kind, level),
      );
      return `<w:abstractNum w:abstractNumId="${id}">${setting('multiLevelType', 'multilevel')}${levels.join('')}</w:abstractNum>`;
    });
    const lists = this.lists.map(
      (list, index) => `<w:num w:numId="${index + 1}">${list}</w:num>`,
    );
    return kinds.join('') + lists.join('');
  }
}
