@import '@fontsource-variable/inter/wght.css';
@import '@fontsource-variable/jetbrains-mono/wght.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
  background: var(--page, Canvas);
  overscroll-behavior: none;
  -webkit-font-smoothing: antialiased;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* While the app loads. */
#root:empty {
  background: url('/icon.svg') center / 72px no-repeat;
}

.notice {
  margin: auto;
  padding: 24px;
  font-family: 'Inter Variable', system-ui, sans-serif;
}

* {
  scrollbar-width: thin;
  scrollbar-color: var(--line) transparent;
  caret-color: var(--accent);
}

::selection {
  background: var(--tonal);
  color: var(--onTonal);
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 1px;
}

/* What scrolls would cut off a ring drawn outside. */
:is([role='toolbar'], [data-list]) :focus-visible {
  outline-offset: -2px;
}

/* Fields draw their own focus. */
:is(input, textarea, iframe, [tabindex='-1']):focus-visible {
  outline: none;
}

/* For each key in the editor, a browser goes through all rows that could be scrolled to, in every pane. */
@media not (any-pointer: coarse) {
  [data-resting] {
    scrollbar-gutter: stable;
  }

  /* The scroll bar lies in the content's own padding. */
  [data-resting] > * {
    margin-inline-end: calc(-1 * var(--gutter));
  }

  [data-resting]:not(:hover, :focus-within) {
    overflow: hidden;
  }
}

/* As on a phone, a long word breaks rather than push its neighbours off the edge. */
:where([dir='auto']) {
  min-width: 0;
}
