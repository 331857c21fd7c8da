/* Markdown and plain text. What the preview also has is styled by the renderer's sheet, through `.note`. */
body .cm-editor.cm-focused {
  outline: none;
}

body .cm-editor .cm-scroller {
  height: 100%;
  overflow: auto;
  font-family: inherit;
}

body .cm-editor .cm-content {
  padding: var(--padding);
  caret-color: var(--accent);
}

body .cm-editor .cm-lineWrapping {
  min-width: 0;
  /* A space at the end of a line hangs, as it does in the preview. */
  white-space: pre-wrap;
}

body .cm-editor .cm-placeholder {
  color: var(--muted);
}

body .cm-editor .cm-dropCursor {
  border-left: 2px solid var(--accent);
}

body .cm-editor .cm-line {
  --hang: 1.75rem;
  padding-block: var(--above, 0) var(--below, 0);
  padding-inline: calc(
      var(--inner, 0rem) + var(--quotes, 0) * 1.2rem + var(--depth, 0) *
        var(--hang)
    )
    var(--inner, 0);
}

/* CodeMirror puts an image beside each hidden mark, at which a line could break. The cursor needs only these. */
body
  .cm-editor
  .cm-widgetBuffer:not(.cm-line > :first-child, .marker + *, .piece + *) {
  display: none;
}

.heading {
  --below: 0.15em;
  font-weight: 650;
  line-height: 1.3;
  letter-spacing: -0.012em;
}

.heading:not(:first-child) {
  --above: 0.3em;
}

.h1 {
  font-size: 1.65em;
  font-weight: 700;
}

.h2 {
  font-size: 1.35em;
}

.h3 {
  font-size: 1.15em;
}

.h5 {
  font-size: 0.925em;
}

.h6 {
  color: var(--muted);
  font-size: 0.875em;
}

.footnote-mark {
  color: var(--accent);
  font-size: 0.8em;
  font-weight: 600;
  line-height: 0;
  vertical-align: super;
}

.block-id {
  color: var(--muted);
  font-size: 0.75em;
}

.item.first {
  --above: 0.2rem;
  text-indent: calc(-1 * var(--hang));
}

.marker {
  display: inline-block;
  min-width: var(--hang);
  color: var(--muted);
  font-variant-numeric: tabular-nums;
  text-indent: 0;
  white-space: pre;
}

.bullet::before {
  content: '';
  display: inline-block;
  width: 0.34em;
  height: 0.34em;
  margin-inline-start: 0.42em;
  border-radius: 50%;
  background: currentColor;
  vertical-align: 0.18em;
}

.marker.task {
  position: relative;
  height: 1.625em;
  vertical-align: top;
  cursor: pointer;
}

.note .marker.task > input {
  inset-inline-start: 0.05em;
}

.quoted,
.fence {
  position: relative;
}

.quoted {
  color: var(--muted);
}

.quoted::before {
  content: '';
  position: absolute;
  inset-block: 0;
  inset-inline-start: var(--inner, 0);
  width: calc((var(--quotes) - 1) * 1.2rem + 3px);
  background: repeating-linear-gradient(
    to right,
    var(--line) 0 3px,
    transparent 3px 1.2rem
  );
}

.rule {
  background: linear-gradient(var(--line), var(--line)) center / 100% 1px
    no-repeat;
}

.note .cm-line.box {
  --inner: 1.15rem;
  margin: 0;
  border-radius: var(--top, 0) var(--top, 0) var(--bottom, 0) var(--bottom, 0);
}

.cm-line.box.box-top {
  --top: 14px;
  --above: 0.8rem;
}

.cm-line.box.box-bottom {
  --bottom: 14px;
  --below: 0.8rem;
}

.box-title {
  color: var(--tone);
  font-weight: 600;
}

.note span.callout-title {
  display: inline;
}

.source,
.tex {
  font-family: var(--mono);
  font-size: 0.875em;
  font-variant-ligatures: none;
}

.box.source {
  background: var(--inset);
}

.cm-line.cm-line.box.fence {
  --above: 0.1rem;
  --below: 0.1rem;
  font-size: 0.75rem;
  line-height: 1.25rem;
}

.language {
  position: absolute;
  top: 0.3rem;
  right: 0.9rem;
  color: var(--muted);
  font-family: var(--sans);
}

.focus-mode .cm-line:not(.current) {
  opacity: 0.32;
}

@media (prefers-reduced-motion: no-preference) {
  .focus-mode .cm-line {
    transition: opacity 0.18s;
  }
}
