import { tag } from '../../escape';

export const SCHEMAS = 'http://schemas.openxmlformats.org';

/** Lengths on a page are in twentieths of a point. */
export const twips = (points: number) => Math.round(points * 20);

/** How far each level of a list or a quote is set in. */
export const STEP = 400;

/** An element of WordprocessingML with one value, such as `<w:jc w:val="center"/>`. */
export const setting = (name: string, value: string | number) =>
  tag(`w:${name}`, { 'w:val': value });

export const wrapped = (name: string, inner: string) =>
  inner && `<w:${name}>${inner}</w:${name}>`;

export const ink = (color: string) => setting('color', color.slice(1));

export const shading = (color: string) =>
  `<w:shd w:val="clear" w:color="auto" w:fill="${color.slice(1)}"/>`;

/** `width` is in eighths of a point, and `space` in points. */
export const borders = (
  sides: string[],
  color: string,
  width: number,
  space: number,
) =>
  sides
    .map(
      side =>
        `<w:${side} w:val="single" w:sz="${width}" w:space="${space}" w:color="${color.slice(1)}"/>`,
    )
    .join('');

/** What one part of the package points at: other parts, pictures and web addresses. */
export class Relationships {
  private readonly entries = new Map<string, { id: string; xml: string }>();

  add(type: string, target: string): string {
    const id = this.entries.get(target)?.id ?? `rId${this.entries.size + 1}`;
    const family = type.includes('/') ? 'package' : 'officeDocument';
    const xml = tag('Relationship', {
      Id: id,
      Type: `${SCHEMAS}/${family}/2006/relationships/${type}`,
      Target: target,
      TargetMode: type === 'hyperlink' && 'External',
    });
    this.entries.set(target, { id, xml });
    return id;
  }

  toXml(): string {
    const entries = [...this.entries.values()].map(entry => entry.xml);
    const xmlns = `${SCHEMAS}/package/2006/relationships`;
    return tag('Relationships', { xmlns }, entries.join(''));
  }
}
