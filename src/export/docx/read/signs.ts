// A rich note has no equations, raised text or symbol fonts, so these become the characters that say the same.
import { childAt, childrenNamed, textIn, valueAt, type XmlNode } from '../xml';

const LEVEL = '0123456789+-−=()n';
const SHIFTED = new Map<string | undefined, string>([
  ['superscript', '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ⁿ'],
  ['subscript', '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎ₙ'],
]);
/** The font Symbol, from A and from a. */
const GREEK = 'ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_‾αβχδεφγηιϕκλμνοπθρστυϖωξψζ';
const SYMBOL: Partial<Record<number, string>> = {
  0xa3: '≤',
  0xa5: '∞',
  0xac: '←',
  0xae: '→',
  0xb0: '°',
  0xb1: '±',
  0xb3: '≥',
  0xb4: '×',
  0xb7: '•',
  0xb9: '≠',
  0xbb: '≈',
};
const WINGDINGS: Partial<Record<number, string>> = {
  0x4a: '☺',
  0x4c: '☹',
  0x6f: '☐',
  0xa8: '☐',
  0xdf: '←',
  0xe0: '→',
  0xe8: '→',
  0xfb: '✗',
  0xfc: '✓',
  0xfd: '☒',
  0xfe: '☑',
};

export function shifted(text: string, shift?: string): string {
  const signs = SHIFTED.get(shift);
  const moved = signs ? [...text].map(sign => signs[LEVEL.indexOf(sign)]) : [];
  return moved.length > 0 && moved.every(Boolean) ? moved.join('') : text;
}

export function symbolText({ attributes }: XmlNode): string {
  const code = parseInt(attributes.char ?? '', 16) & 0xffff;
  const { font = '' } = attributes;
  const low = code & 0xff;
  if (/^wingdings$/i.test(font)) return WINGDINGS[low] ?? '▪';
  if (/^symbol$/i.test(font)) {
    return (
      SYMBOL[low] ??
      GREEK[low - 0x41] ??
      (low < 0x7f ? String.fromCharCode(low) : '▪')
    );
  }
  return code >= 0x20 && code < 0xd800 ? String.fromCharCode(code) : '▪';
}

/** An equation on one line, such as (a+b)/2 or x². */
export function equationText(node?: XmlNode): string {
  if (!node) return '';
  const slot = (name: string) => equationText(childAt(node, name));
  const each = (name: string) => childrenNamed(node, name).map(equationText);
  const sign = (name: string, usual: string) =>
    valueAt(node, `${node.name}Pr`, name) ?? usual;
  const grouped = (text: string) =>
    /^[\p{L}\p{N}.]*$/u.test(text) ? text : `(${text})`;
  const whole = () => node.children.map(equationText).join('');
  switch (node.name) {
    case 't':
      return textIn(node).replaceAll('\u200b', '');
    case 'del':
      return '';
    case 'sup':
    case 'sub': {
      const text = whole();
      const moved = shifted(
        text,
        node.name === 'sup' ? 'superscript' : 'subscript',
      );
      return moved === text && text
        ? (node.name === 'sup' ? '^' : '_') + grouped(text)
        : moved;
    }
    case 'f':
      return `${grouped(slot('num'))}/${grouped(slot('den'))}`;
    case 'rad':
      return `${shifted(slot('deg'), 'superscript')}√${grouped(slot('e'))}`;
    case 'nary':
      return `${sign('chr', '∫')}${slot('sub')}${slot('sup')} ${slot('e')}`;
    case 'limLow':
    case 'limUpp':
      return `${slot('e')}${node.name === 'limLow' ? '_' : '^'}(${slot('lim')})`;
    case 'acc':
      return slot('e') + sign('chr', '\u0302');
    case 'func':
      return `${slot('fName')} ${slot('e')}`;
    case 'd':
      return (
        sign('begChr', '(') +
        each('e').join(sign('sepChr', '|')) +
        sign('endChr', ')')
      );
    case 'mr':
      return each('e').join(', ');
    case 'm':
    case 'eqArr':
      return [...each('mr'), ...each('e')].join('; ');
    default:
      return whole();
  }
}
