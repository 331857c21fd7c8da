import { decodeXML } from 'entities/decode';
import { XMLParser } from 'fast-xml-parser';

/** Names are without their prefixes, which each program is free to choose. A text node is named `#text`. */
export interface XmlNode {
  name: string;
  attributes: Partial<Record<string, string>>;
  children: XmlNode[];
  text: string;
}

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  trimValues: false,
  ignoreDeclaration: true,
  ignorePiTags: true,
  jPath: false,
  maxNestedTags: 400,
  // Entities that a file declares for itself are never expanded.
  processEntities: false,
  attributeValueProcessor: (_name, value) => decodeXML(value),
});

type Parsed = Record<string, unknown>;

function nodeOf(parsed: Parsed): XmlNode {
  const name = Object.keys(parsed).find(key => key !== ':@') ?? '';
  const content = parsed[name];
  return {
    name,
    attributes: parsed[':@'] ?? {},
    children: Array.isArray(content) ? (content as Parsed[]).map(nodeOf) : [],
    text: typeof content === 'string' ? decodeXML(content) : '',
  };
}

/** The root element. Throws where the text is not well-formed XML. */
export function parseXml(xml: string): XmlNode {
  const nodes = (parser.parse(xml, true) as Parsed[]).map(nodeOf);
  const root = nodes.find(node => node.name !== '#text');
  if (!root) throw new Error('No root element');
  return root;
}

export const childrenNamed = (node: XmlNode | undefined, name: string) =>
  node?.children.filter(child => child.name === name) ?? [];

/** Follows the first child of each name. */
export const childAt = (node: XmlNode | undefined, ...path: string[]) =>
  path.reduce(
    (parent, name) => parent?.children.find(child => child.name === name),
    node,
  );

export const valueAt = (node: XmlNode | undefined, ...path: string[]) =>
  childAt(node, ...path)?.attributes.val;

/** The outermost elements of a name, at any depth. */
export const descendants = (node: XmlNode, name: string): XmlNode[] =>
  node.children.flatMap(child =>
    child.name === name ? child : descendants(child, name),
  );

export const textIn = (node: XmlNode): string =>
  node.text + node.children.map(textIn).join('');
