const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

const CONTROL_PICTURES = 0x2400;
// All that XML forbids: control characters other than tabs and line ends, half a surrogate pair, U+FFFE and U+FFFF.
const UNWRITABLE = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const NEEDS_CARE = /[^\t\n !#-%'-;=?-\ud7ff]/;

/** A control character becomes its own visible symbol, such as ␀, since no document may hold the character itself. */
export const writable = (text: string) =>
  text.replace(UNWRITABLE, sign =>
    sign < ' '
      ? String.fromCharCode(CONTROL_PICTURES + sign.charCodeAt(0))
      : '\ufffd',
  );

/** Text that stays text in HTML and XML, between tags and in a double-quoted attribute. */
export const escapeMarkup = (text: string) =>
  NEEDS_CARE.test(text)
    ? writable(text).replace(/[&<>"]/g, sign => ENTITIES[sign])
    : text;

/** One that is undefined or false is left out, and one that is true stands without a value. */
export type Attributes = Record<string, string | number | boolean | undefined>;

/** An HTML or XML element around markup that is already escaped. With none, it closes itself. */
export function tag(name: string, attributes: Attributes, inner?: string) {
  let opening = `<${name}`;
  for (const key in attributes) {
    const value = attributes[key];
    if (value === undefined || value === false) continue;
    opening +=
      value === true ? ` ${key}` : ` ${key}="${escapeMarkup(`${value}`)}"`;
  }
  return inner === undefined ? `${opening}/>` : `${opening}>${inner}</${name}>`;
}
