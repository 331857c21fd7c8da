/**
 * Everything that the host (React Native) and the editor page (DOM) say to each other.
 * Each side implements one interface and calls the other through `channel.ts`. Messages arrive in order.
 */
import type { NoteColor } from '../export/styles';
import type { NoteContent } from '../export/tree/parts';
import type { RichNode } from '../notes/rich/types';
import type { LinkTarget } from '../notes/types';

/** A note without its header: text with LF line ends, or top-level blocks. */
export type Content = NoteContent;

/** Replaces `from` up to `to`, counted in UTF-16 units of a text or in top-level blocks. */
export interface Splice<Part = string | RichNode[]> {
  from: number;
  to: number;
  insert: Part;
}

export interface Change {
  noteId: string;
  /** One more than the note's last change, or than the number that it was opened with. */
  number: number;
  /** To be applied one after another. */
  splices: Splice[];
}

export type ViewMode = 'write' | 'split' | 'read';

/** `raised` lies behind popups. */
export type PageColor = NoteColor | 'raised' | 'onAccent';

export interface Appearance {
  colors: Record<PageColor, string>;
  dark: boolean;
  /** In pixels, with the system's font scale applied. */
  textSize: number;
  /** The centred column's greatest width, which includes the padding on each side. */
  column: { width: number; side: number };
  /** Markdown only. */
  mode: ViewMode;
  /** Plain text only. */
  focusMode: boolean;
  /** Plain text only. */
  wordWrap: boolean;
  spellCheck: boolean;
}

export type Spot =
  /** What follows `#` in a link: a heading's words, or `^` and a block's id. */
  | { anchor: string }
  /** A heading, by its index among the note's headings. */
  | { heading: number }
  /** A match of a search, as it was typed. Occurrences count from 0. */
  | { text: string; occurrence?: number }
  /** A span of the body, as `parseNote` counts. */
  | { from: number; to: number };

export type Style =
  | 'bold'
  | 'italic'
  | 'underline'
  | 'strike'
  | 'highlight'
  | 'code'
  | 'heading1'
  | 'heading2'
  | 'heading3'
  | 'bulletList'
  | 'orderedList'
  | 'taskList'
  | 'blockquote'
  | 'codeBlock'
  | 'table';

/** For a table in a rich note, while the style `table` is active. */
export type TableCommand =
  'addRow' | 'addColumn' | 'removeRow' | 'removeColumn' | 'removeTable';

/** A style is toggled. A command that the note's format lacks does nothing. */
export type Command =
  | Style
  | TableCommand
  /** Steps through the three heading levels and back to a paragraph. */
  | 'heading'
  | 'rule'
  | 'wikiLink'
  | 'indent'
  | 'outdent'
  | 'undo'
  | 'redo';

export interface ToolbarState {
  active: Style[];
  /** The address of the web link at the cursor, in a rich note. */
  href: string | null;
  canUndo: boolean;
  canRedo: boolean;
}

export interface LinkOption {
  kind: 'note' | 'alias' | 'heading' | 'create';
  /** For `create`, the title of the note to be. */
  label: string;
  /** The indexes of the label's characters that matched. */
  matched: readonly number[];
  /** A folder, or the note that an alias or heading belongs to. */
  detail: string;
  /** What goes between the brackets. */
  insert: string;
}

export interface MediaLink {
  kind: 'image' | 'audio' | 'video' | 'other';
  /** Relative to the note, without percent escapes. */
  path: string;
  label: string;
}

/** A pasted or dropped file. An iframe hands over its `blob`; from a WebView it is read with `readFile`. */
export interface OfferedFile {
  id: number;
  name: string;
  mime: string;
  size: number;
  blob?: Blob;
}

export interface Passage {
  id: number;
  /** Markdown, for a rich note. */
  text: string;
  /** False where nothing was selected, so that it starts at the top of the note. */
  selected: boolean;
  /** True where it stops at the limit. */
  cut: boolean;
}

interface InNote {
  noteId: string;
}

/** What the page does for the host. A call without a note's id is about the open note. */
export interface PageCalls {
  /** Sent after each `ready`, and whenever a part of it changes. */
  configure(settings: {
    appearance: Appearance;
    /** The locale `page`, with its placeholders left in. */
    strings: Record<string, string>;
    /** Keys to hand to the host, such as `Mod-k` or `Mod-Shift-f`. */
    shortcuts: string[];
  }): void;
  /** A note that was open before keeps its undo steps, cursor and scroll; a body that differs is one undoable edit. */
  open(
    note: InNote &
      Content & {
        number: number;
        readOnly: boolean;
        spot?: Spot;
        focus?: boolean;
      },
  ): void;
  /** Shows an outside change as one undoable edit, which is not sent back. False if the page has typed past `number`. */
  replace(change: InNote & { number: number; body: Content['body'] }): boolean;
  /** The whole body, for after a gap in the numbers. Null if that note is not the open one. */
  read(note: InNote): { number: number; body: Content['body'] } | null;
  /** With no place, the cursor stays where it was. */
  focus(place: { at?: 'start' | 'end' }): void;
  /** Ends any composition and puts the keyboard away. A note that is being left does not take the keys back. */
  blur(why?: 'leaving'): void;
  run(command: Command): void;
  /** Links the selection to a web address, or with null takes the link off. */
  setWebLink(href: string | null): void;
  jump(spot: Spot): void;
  /** Notes or files have changed: links, embeds and media are asked for again. */
  refresh(): void;
  /** False if that note is no longer the open one. */
  insertMedia(media: InNote & { links: MediaLink[] }): boolean;
  /** As paragraphs after the cursor's, in one undo step. A rich note reads it as Markdown. */
  insertText(text: InNote & { text: string }): void;
  /** A part of a file that was offered, as base64. */
  readFile(part: { id: number; from: number; to: number }): string;
  /** All the words of an utterance so far, which take the place of its earlier ones. An utterance is one undo step. */
  dictate(speech: InNote & { utterance: number; text: string }): void;
  /** Takes the selection, or else the whole body, up to `limit` characters, and follows that range through later edits. */
  capture(request: InNote & { limit: number }): Passage | null;
  /** What a captured range holds now. Null if it is gone, or another was captured in that note since. */
  readPassage(passage: InNote & { id: number }): string | null;
  /** One undo step. False, with nothing changed, if the range is gone or is to be replaced and no longer holds `expected`. */
  writePassage(
    result: InNote & {
      id: number;
      text: string;
      how: 'replace' | 'after';
      expected: string;
    },
  ): boolean;
}

/** What the host does for the page. In a call about a link, `noteId` is the note that holds it, which may be an embedded one. */
export interface HostCalls {
  /** The page has started, or started again, and holds no note. */
  ready(): void;
  changed(change: Change): void;
  toolbar(state: InNote & ToolbarState): void;
  focused(state: InNote & { focused: boolean }): void;
  /** `heading` is the index of the heading being read, or -1. */
  scrolled(state: InNote & { away: boolean; heading: number }): void;
  shortcut(keys: string): void;
  /** The cursor was moved up out of the first line. */
  leftTop(note: InNote): void;
  /** Open the note or the file, or create the missing note. */
  follow(link: InNote & LinkTarget & { anchor: string | null }): void;
  /** Only ever http, https, mailto, tel or quipu. */
  followUrl(url: string): void;
  followTag(tag: string): void;
  /** The `create` option was picked. */
  create(link: InNote & { title: string }): void;
  showImage(image: { url: string; label: string }): void;
  /** Store them, then call `insertMedia`. */
  offerFiles(offer: InNote & { files: OfferedFile[] }): void;
  /** `query` is all that follows `[[`, so it may be `Note#Head` or `#Head`. */
  complete(request: InNote & { query: string }): LinkOption[];
  /** For each link the id of its note, or null. */
  resolve(request: InNote & { links: LinkTarget[] }): (string | null)[];
  /** A note to show inside another. */
  embedded(note: InNote): (Content & { title: string }) | null;
  /** For each link a `blob:` or `file:` address, or null. */
  locate(request: InNote & { links: LinkTarget[] }): (string | null)[];
  /** The user asked for a remote image: a `blob:`, `file:` or `data:` address of it, or null if it can't be had. */
  fetchImage(url: string): string | null;
}
