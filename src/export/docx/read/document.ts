import { checkNoteSize } from '../../../notes/encoding';
import { headingSlug } from '../../../notes/links/anchors';
import { encodePath } from '../../../notes/paths';
import { withBlocks } from '../../../notes/rich/file';
import { everyNode, richNode } from '../../../notes/rich/nodes';
import type { RichAttrs, RichNode } from '../../../notes/rich/types';
import { childAt, childrenNamed } from '../xml';
import { BlockReader } from './blocks';
import { Formatting } from './formatting';
import { itemContent } from './nesting';
import {
  damaged,
  openPackage,
  type PackagePart,
  type PackedFile,
} from './package';

/** A rich note has no footnotes, so these are numbered in the text and listed at its end. */
const ASIDES = ['footnote', 'endnote', 'comment'];

function dropLinksToNowhere(blocks: RichNode[]) {
  for (const node of everyNode(blocks)) {
    const marks = node.marks?.filter(
      mark => mark.type !== 'link' || mark.attrs?.href,
    );
    node.marks = marks?.length ? marks : undefined;
  }
}

/**
 * The text of a rich note for a Word document. Refuses one that is damaged or too large. Only when it has been
 * read is each picture given to `keepPicture`, which answers with its path from the note.
 */
export async function readDocx<File extends PackedFile>(
  files: readonly File[],
  keepPicture: (file: File) => Promise<string | undefined>,
): Promise<string> {
  const { fileAt, partOf } = openPackage(files);
  const main = await partOf('officeDocument');
  const body = childAt(main.root, 'body');
  const lostItsParts =
    main.relationships.size === 0 && fileAt('word/numbering.xml');
  if (!body || lostItsParts) throw damaged();

  const formatting = new Formatting(
    (await partOf('styles', main)).root,
    (await partOf('numbering', main)).root,
  );
  const asides = new Map<string, () => RichNode[]>();
  const cited = new Map<() => RichNode[], number>();
  const pictures: [string, RichAttrs][] = [];
  const jumps: [string, RichAttrs][] = [];
  const readerFor = ({ relationships }: PackagePart) =>
    new BlockReader({
      formatting,
      relationships,
      numberOf(kind, id) {
        const aside = asides.get(`${kind} ${id}`);
        return (
          aside && (cited.get(aside) ?? cited.set(aside, cited.size + 1).size)
        );
      },
      wantPicture: (...wanted) => pictures.push(wanted),
      wantJump: (...wanted) => jumps.push(wanted),
    });
  for (const kind of ASIDES) {
    const part = await partOf(`${kind}s`, main);
    const reader = readerFor(part);
    for (const aside of childrenNamed(part.root, kind)) {
      asides.set(`${kind} ${aside.attributes.id}`, () => reader.read(aside));
    }
  }

  const reader = readerFor(main);
  const blocks = reader.read(body);
  const listed: RichNode[] = [];
  for (const read of cited.keys())
    listed.push(richNode('listItem', itemContent(read())));
  if (listed.length > 0)
    blocks.push(
      { type: 'horizontalRule' },
      richNode('orderedList', listed, { start: 1 }),
    );
  if (blocks.length === 0) blocks.push({ type: 'paragraph' });
  for (const [bookmark, attrs] of jumps) {
    const slug = headingSlug(reader.headings.get(bookmark) ?? '');
    attrs.href = slug && `#${slug}`;
  }
  dropLinksToNowhere(blocks);
  checkNoteSize(withBlocks('', blocks));

  const kept = new Map<File | undefined, string | undefined>();
  for (const [path, attrs] of pictures) {
    const file = fileAt(path);
    if (file && !kept.has(file)) kept.set(file, await keepPicture(file));
    attrs.src = encodePath(kept.get(file) ?? path);
  }
  return withBlocks('', blocks);
}
