import { escapeMarkup, tag, writable } from '../../escape';
import { typesetMath } from '../../math';
import type { MathPart } from '../../tree/parts';
import { parseXml, textIn, type XmlNode } from '../xml';

/** For an element of MathML: Word's name for it, and for each of its children in turn. */
const SHAPES: Partial<Record<string, string[]>> = {
  msub: ['sSub', 'e', 'sub'],
  msup: ['sSup', 'e', 'sup'],
  msubsup: ['sSubSup', 'e', 'sub', 'sup'],
  mfrac: ['f', 'num', 'den'],
  munder: ['limLow', 'e', 'lim'],
  mover: ['limUpp', 'e', 'lim'],
};
const ALPHABETS = /^(?:double-struck|script|fraktur|sans-serif|monospace)$/;

const math = (name: string, inner: string) => `<m:${name}>${inner}</m:${name}>`;
const option = (name: string, value: string) =>
  tag(`m:${name}`, { 'm:val': value });

const unseen = (text: string) =>
  math('r', math('rPr', '<m:nor/>') + math('t', text));

/** LibreOffice marks a slot as faulty if it is empty or starts with a sign such as "=". */
const NOTHING = unseen('\u200b');
const SPACE = unseen('\u2009');

function symbols(node: XmlNode, asText = node.name === 'mtext'): string {
  const text = textIn(node)
    .normalize('NFC')
    .replace(/[\u2061-\u2064]/g, '');
  const variant = node.attributes.mathvariant ?? '';
  const slanted = node.name === 'mi' && text.length === 1 && !variant;
  const look =
    (ALPHABETS.test(variant) ? option('scr', variant) : '') +
    (slanted ? '' : option('sty', variant.startsWith('bold') ? 'b' : 'p'));
  const words = tag('m:t', { 'xml:space': 'preserve' }, escapeMarkup(text));
  return text && math('r', math('rPr', asText ? '<m:nor/>' : look) + words);
}

/** LibreOffice fails on a bracket or a sign that lacks a partner in its own slot, as in (a+b)² or x⁺, unless it is text. */
const standsAlone = (node: XmlNode, isAtEnd: boolean) =>
  /^m[io]$/.test(node.name) &&
  (isAtEnd && node.name === 'mo' ? /^[^{}∏-∑∫-∳⋀-⋃]$/ : /^[()[\]|∣#±]$/).test(
    textIn(node),
  );

function convert(node: XmlNode): string {
  const { name, children, attributes } = node;
  if (/^m(?:i|n|o|text)$/.test(name)) return symbols(node);
  if (name === 'annotation' || name === 'mphantom') return '';
  if (name === 'mspace')
    return parseFloat(attributes.width ?? '') > 0 ? SPACE : '';
  if (name === 'mtable') return matrix(node);
  const inner = children.map((child, at) =>
    standsAlone(child, at === 0 || at === children.length - 1)
      ? symbols(child, true)
      : convert(child),
  );
  const slots = (...names: string[]) =>
    names.map((slot, index) => math(slot, inner[index] || NOTHING)).join('');

  if (name === 'mover' && attributes.accent) {
    return math(
      'acc',
      math('accPr', option('chr', accentOf(children[1]))) + slots('e'),
    );
  }
  if (name === 'mfrac' && attributes.linethickness === '0px') {
    return math(
      'f',
      math('fPr', option('type', 'noBar')) + slots('num', 'den'),
    );
  }
  const [shape, ...names] = SHAPES[name] ?? [];
  if (shape) return math(shape, slots(...names));
  switch (name) {
    case 'munderover':
      return math(
        'limUpp',
        math('e', math('limLow', slots('e', 'lim'))) + math('lim', inner[2]),
      );
    case 'msqrt':
      return math(
        'rad',
        `${math('radPr', option('degHide', '1'))}<m:deg/>${math('e', inner.join(''))}`,
      );
    case 'mroot':
      return math('rad', math('deg', inner[1]) + slots('e'));
    default:
      return fenced(children, inner);
  }
}

/** Also for aligned equations. Every row must have as many cells as the longest. */
function matrix({ children: rows, attributes }: XmlNode): string {
  const length = Math.max(0, ...rows.map(row => row.children.length));
  if (length === 0) return '';
  const each = (write: (column: number) => string) =>
    Array.from({ length }, (_, column) => write(column)).join('');
  const sides = attributes.columnalign?.split(' ') ?? [];
  const columns = each(at =>
    math(
      'mc',
      math(
        'mcPr',
        option('count', '1') + option('mcJc', sides[at] ?? 'center'),
      ),
    ),
  );
  const lines = rows.map(({ children: cells }) =>
    math(
      'mr',
      each(at => math('e', NOTHING + (cells[at] ? convert(cells[at]) : ''))),
    ),
  );
  return math('m', math('mPr', math('mcs', columns)) + lines.join(''));
}

/** Word wants the combining form of an accent. */
function accentOf(node: XmlNode): string {
  const sign = textIn(node);
  return '\u0302\u0303\u0304\u0305\u0307\u0308'['^~ˉ‾˙¨'.indexOf(sign)] ?? sign;
}

/** A row, with the brackets of `\left` and `\right` made to grow with what they hold. */
function fenced(children: XmlNode[], inner: string[]): string {
  const [left, right] = [children[0], children.slice(1).at(-1)].map(end =>
    end?.attributes.fence === 'true' ? textIn(end) : '',
  );
  if (!left && !right) return inner.join('');
  const held = inner.slice(left ? 1 : 0, right ? -1 : undefined).join('');
  return math(
    'd',
    math('dPr', option('begChr', left) + option('endChr', right)) +
      math('e', held),
  );
}

/** TeX as an equation that Word can edit. Null where it is not valid TeX. */
export function equationXml({ text, display }: MathPart): string | null {
  const mathMl = typesetMath(writable(text), display);
  if (!mathMl) return null;
  const equation = math('oMath', convert(parseXml(mathMl)));
  return display ? math('oMathPara', equation) : equation;
}
