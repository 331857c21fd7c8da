// Between a note's blocks and the editor's nodes, losing nothing in either direction.
import {
  Mark,
  type Attrs,
  type MarkType,
  type Node,
  type NodeType,
  type Schema,
} from '@tiptap/pm/model';
import type { RichAttrs, RichMark, RichNode } from '../../src/notes/rich/types';

/** The attributes, and any other keys, of a known node or mark that the schema has no place for. */
type Extra = { attrs?: RichAttrs } | null;

/** A block that has not been edited is written exactly as it was read. */
const originals = new WeakMap<Node, RichNode>();

export const isUnknown = ({ type }: Node | Mark) =>
  type.name.startsWith('unknown');

const knownType = <Type>(types: Record<string, Type>, name: string) =>
  name.startsWith('unknown') ? undefined : types[name];

function readAttrs(
  type: NodeType | MarkType,
  { type: _, attrs, ...keys }: RichMark,
): Attrs {
  const known: RichAttrs = {};
  const extra: Extra = keys;
  for (const [name, value] of Object.entries(attrs ?? {})) {
    const fits = name !== 'extra' && Object.hasOwn(type.spec.attrs ?? {}, name);
    if (fits) known[name] = value;
    else extra.attrs = { ...extra.attrs, [name]: value };
  }
  return Object.keys(extra).length ? { ...known, extra } : known;
}

function readMark({ marks }: Schema, json: RichMark) {
  const type = knownType(marks, json.type);
  return (
    type?.create(readAttrs(type, json)) ??
    marks.unknownMark.create({ raw: json })
  );
}

function readInline(schema: Schema, json: RichNode): Node | [] {
  const { marks: written, ...bare } = json;
  const marks = Mark.setFrom(written?.map(mark => readMark(schema, mark)));
  const { hardBreak, unknownInline } = schema.nodes;
  if (json.type === 'hardBreak') {
    return hardBreak.create(readAttrs(hardBreak, bare), null, marks);
  }
  const { type, text, ...others } = bare;
  if (type !== 'text' || Object.keys(others).length > 0) {
    return unknownInline.create({ raw: json });
  }
  return text ? schema.text(text, marks) : [];
}

function readBlock(schema: Schema, json: RichNode, atTop = false): Node {
  const { content, ...bare } = json;
  const type = knownType(schema.nodes, json.type);
  const node =
    type?.isBlock &&
    (!atTop || type.isInGroup('block')) &&
    type.createAndFill(
      readAttrs(type, bare),
      content?.flatMap(child =>
        type.inlineContent
          ? readInline(schema, child)
          : readBlock(schema, child),
      ),
    );
  return node && node.type.validContent(node.content)
    ? node
    : schema.nodes.unknownBlock.create({ raw: json });
}

export function readDocument(schema: Schema, blocks: readonly RichNode[]) {
  const nodes = blocks.map(block => {
    const node = readBlock(schema, block, true);
    originals.set(node, block);
    return node;
  });
  return schema.topNodeType.createAndFill(null, nodes)!;
}

function writeAttrs({ type, attrs: { extra, ...own } }: Node | Mark): RichMark {
  const { attrs: unknown, ...keys } = (extra as Extra) ?? {};
  const set = Object.entries(own).filter(([, value]) => value !== null);
  const attrs = { ...Object.fromEntries(set), ...unknown };
  return {
    type: type.name,
    ...(Object.keys(attrs).length && { attrs }),
    ...keys,
  };
}

const writeMark = (mark: Mark) =>
  isUnknown(mark) ? (mark.attrs.raw as RichMark) : writeAttrs(mark);

export function writeNode(node: Node): RichNode {
  const kept = isUnknown(node)
    ? (node.attrs.raw as RichNode)
    : originals.get(node);
  if (kept) return kept;
  const json: RichNode = writeAttrs(node);
  if (node.childCount) json.content = node.children.map(writeNode);
  if (node.marks.length) json.marks = node.marks.map(writeMark);
  if (node.isText) json.text = node.text;
  return json;
}
