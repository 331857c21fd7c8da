import { isBlank, isElement, type CalloutPart, type Part } from './parts';

const MARK = /^\[!([\w-]{1,40})(?:\|[^\]]{0,80})?\]([+-]?)[ \t]*/;

const TONES: [CalloutPart['tone'], RegExp][] = [
  ['tip', /^(?:tip|hint|important)$/],
  ['success', /^(?:success|check|done)$/],
  ['warning', /^(?:warning|caution|attention|question|help|faq)$/],
  ['danger', /^(?:danger|error|bug|failure|fail|missing)$/],
  ['quote', /^(?:quote|cite)$/],
];

/** The callout that a quote is, where it starts with `[!kind]`. */
export function calloutOf([first, ...others]: Part[]): CalloutPart | null {
  if (!isElement(first, 'p')) return null;
  const [opening, ...rest] = first.children;
  const mark = typeof opening === 'string' && MARK.exec(opening);
  if (!mark) return null;

  const name = mark[1].toLowerCase();
  const words = [opening.slice(mark[0].length), ...rest];
  const lineEnd = words.findIndex(part => isElement(part, 'br'));
  const title = lineEnd < 0 ? words : words.slice(0, lineEnd);
  const below = { ...first, children: words.slice(lineEnd + 1) };
  return {
    kind: 'callout',
    tone: TONES.find(([, kinds]) => kinds.test(name))?.[0] ?? 'info',
    fold: mark[2] ? (mark[2] === '+' ? 'open' : 'closed') : undefined,
    title: title.every(isBlank)
      ? [name[0].toUpperCase() + name.slice(1)]
      : title,
    children: lineEnd < 0 ? others : [below, ...others],
  };
}
