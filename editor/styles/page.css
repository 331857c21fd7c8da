/* MathML draws no root sign or tall bracket without a font for it, which Android lacks. */
@font-face {
  font-family: 'STIX Two Math';
  src: url('@fontsource/stix-two-math/files/stix-two-math-latin-400-normal.woff2');
}

:root {
  --sans: 'Inter Variable', system-ui, sans-serif;
  --mono: 'JetBrains Mono Variable', ui-monospace, monospace;
  /* The room on each side of the text. As padding, it takes clicks for the line beside it. */
  --margin: max(var(--side), (100vw - var(--column)) / 2 + var(--side));
  /* The far side may give way to a scroll bar. */
  --padding: 4px
    max(var(--side), 100% - var(--margin) - var(--column) + 2 * var(--side))
    30vh var(--margin);
  height: 100%;
  background: var(--background);
  color: var(--text);
  font-family: var(--sans);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
  caret-color: var(--accent);
  scrollbar-color: var(--line) transparent;
}

:root.dark :is(audio, video) {
  color-scheme: dark;
}

body {
  display: flex;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body[data-mode='split'] {
  --padding: 4px min(var(--side), 32px) 30vh;
}

* {
  scrollbar-width: thin;
}

::selection {
  background: color-mix(in srgb, var(--accent) 28%, transparent);
}

.scroller,
.cm-editor {
  flex: 1 1 0;
  min-width: 0;
}

.scroller {
  overflow: hidden auto;
  background: var(--background);
  outline: none;
}

.column {
  display: block;
  box-sizing: border-box;
  min-height: 100%;
  padding: var(--padding);
  outline: none;
}

.preview:focus-visible {
  box-shadow: inset 0 2px var(--accent);
}

.preview > :empty::before {
  content: attr(data-empty);
  color: var(--muted);
}

.preview quipu-rendered {
  display: block;
}

/* A leaf that is not drawn yet. */
.preview quipu-rendered:empty {
  height: 600em;
}

.preview .note > :first-child > :first-child {
  margin-top: 0;
}

[data-mode='split'] .preview {
  border-left: 1px solid var(--line);
}

/* Until it has its mode, a new preview leaves the editor's layout as it is. */
body:not([data-mode='split'], [data-mode='read']) .preview,
body[data-mode='read'] .cm-editor {
  display: none !important;
}

/* A piece of the preview inside an editor. */
.piece {
  white-space: normal;
  word-break: normal;
  text-indent: 0;
}

.piece.block {
  display: flow-root;
}

.piece.wide {
  display: inline-block;
  width: 100%;
  padding-block: 0.25em;
  vertical-align: top;
}

.piece.inline > p {
  display: inline;
}

.note.note.piece > * {
  margin: 0;
}

.piece.inline {
  color: inherit;
}

.piece.inline > .embed {
  margin-block: 0.25em;
}

quipu-rendered img {
  cursor: zoom-in;
}

quipu-rendered a img {
  cursor: pointer;
}

[aria-busy] {
  opacity: 0.5;
}

.note .markup {
  color: var(--muted);
  font-weight: 400;
  font-style: normal;
  font-variant-ligatures: none;
}

.note :is(.link, .tag, a) {
  cursor: pointer;
}

.note .tag {
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
}

.note .found {
  border-radius: 0.25em;
  background: var(--marker);
  box-shadow: 0 0 0 0.12em var(--marker);
  animation: settle 0.6s 2s forwards;
}

@keyframes settle {
  to {
    background: transparent;
    box-shadow: none;
  }
}

.failure {
  display: grid;
  justify-items: center;
  gap: 16px;
  margin: auto;
  padding: 24px;
  color: var(--muted);
  text-align: center;
}

.failure button {
  min-height: 48px;
  padding: 0 24px;
  border: 0;
  border-radius: 24px;
  background: var(--accent);
  color: var(--on-accent);
  font: 600 0.94rem var(--sans);
}
