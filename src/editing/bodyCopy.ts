import type { Content, Splice } from './protocol';

type Body = Content['body'];

/** Strings and arrays both have `slice` and `concat`, and a note's splices are always of its body's kind. */
const spliced = (body: Body, { from, to, insert }: Splice): Body =>
  (body as string)
    .slice(0, from)
    .concat(insert as string, (body as string).slice(to));

/** The host's copy of what the page shows. A change costs its own size: the whole is put together only when read. */
export class BodyCopy {
  private whole: Content;
  private pending: Splice[] = [];

  constructor(content: Content) {
    this.whole = content;
  }

  apply(splice: Splice): void {
    const last = this.pending.at(-1);
    const end = last ? last.from + last.insert.length : 0;
    if (!last || splice.to < last.from || splice.from > end) {
      this.pending.push({ ...splice });
      return;
    }
    last.insert = spliced(last.insert, {
      from: Math.max(0, splice.from - last.from),
      to: splice.to - last.from,
      insert: splice.insert,
    });
    last.to += Math.max(0, splice.to - end);
    last.from = Math.min(last.from, splice.from);
  }

  /** What has been applied since `content` was read, or null if that was not the last read. */
  since(content: Content): readonly Splice[] | null {
    return content === this.whole ? this.pending : null;
  }

  read(): Content {
    if (this.pending.length) {
      const body = this.pending.reduce(spliced, this.whole.body);
      this.whole = { format: this.whole.format, body } as Content;
      this.pending = [];
    }
    return this.whole;
  }
}
