.ProseMirror {
  position: relative;
  white-space: pre-wrap;
  /* The cursor can't stand inside a ligature. */
  font-variant-ligatures: none;
}

.ProseMirror :is(p, h1, h2, h3, h4, h5, h6) {
  unicode-bidi: plaintext;
}

.ProseMirror > p {
  margin-bottom: 0.7em !important;
}

/* Without size, and not without a box, so that End and a click past the line still land after the brackets. */
.ProseMirror .concealed,
.ProseMirror:not(.ProseMirror-focused) .markup {
  font-size: 0;
}

.ProseMirror[contenteditable='true'] [data-placeholder]::before {
  content: attr(data-placeholder);
  float: left;
  height: 0;
  color: var(--muted);
  pointer-events: none;
}

.note.ProseMirror .task > div > :is(p, ul, ol),
.note.ProseMirror :is(td, th) > p {
  margin: 0;
}

.ProseMirror .done > div > p {
  color: var(--muted);
  text-decoration: line-through;
}

.ProseMirror :is(.tableWrapper, .piece.block, div.unknown) {
  margin-bottom: 1em;
}

.tableWrapper {
  overflow-x: auto;
}

.ProseMirror table {
  width: 100%;
}

.ProseMirror :is(td, th) {
  min-width: 5em;
}

.note .selectedCell {
  background: var(--tonal);
}

.ProseMirror-focused .ProseMirror-selectednode {
  border-radius: 8px;
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.ProseMirror-hideselection {
  caret-color: transparent;
}

.ProseMirror-hideselection ::selection {
  background: transparent;
}

.ProseMirror-focused .ProseMirror-gapcursor {
  position: absolute;
  width: 1.5em;
  margin-top: -0.25em;
  border-top: 2px solid var(--accent);
}

.note img.ProseMirror-separator {
  width: 0;
  height: 0;
}

.unknown {
  padding: 0.1em 0.4em;
  border: 1px dashed var(--line);
  border-radius: 8px;
  color: var(--muted);
}

div.unknown {
  padding: 0.75em 1.15em;
  border-radius: 14px;
}

div.unknown::before {
  content: attr(title);
  display: block;
  font-size: 0.8em;
  font-weight: 600;
}

/* Each block is laid out and painted by itself, so that a key in a long note redoes only its own. */
.ProseMirror > :is(ul, ol, blockquote, pre, .tableWrapper) {
  contain: content;
}
