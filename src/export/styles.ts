import type { noteColors } from '../theme/noteColors';

/** Each is a CSS variable, in kebab case, that the page around a note sets. */
export type NoteColor = keyof ReturnType<typeof noteColors>;

/** The classes of highlight.js that take each colour. */
export const CODE_COLORS = [
  ['muted', ['comment', 'quote', 'meta']],
  ['accent', ['keyword', 'name', 'selector-tag', 'attr', 'bullet', 'section']],
  ['success', ['string', 'regexp', 'addition', 'link']],
  ['warning', ['number', 'literal', 'symbol', 'variable', 'type', 'built_in']],
  ['danger', ['deletion']],
] satisfies [NoteColor, string[]][];

const codeColors = CODE_COLORS.map(
  ([color, kinds]) =>
    `.note :is(.hljs-${kinds.join(', .hljs-')}) { color: var(--${color}); }`,
);

const RING = 'M12 2a10 10 0 1 0 0 20a10 10 0 1 0 0-20';
const FRAME =
  'M5 3h14a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2';

const icon = (path: string) =>
  `--icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='currentColor' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='${path}'/%3E%3C/svg%3E")`;

/** How a rendered note looks, in the preview and in an export. The page sets the colours, `--mono` and the text's font. */
export const NOTE_STYLES = `
.note { color: var(--text); line-height: 1.625; overflow-wrap: break-word; tab-size: 4; }
.note *, .note ::before, .note ::after { box-sizing: border-box; }
.note :where(p, ul, ol, dl, blockquote, pre, figure, details, .table, .callout, .embed) { margin: 0 0 1em; }
.note .as-typed { white-space: pre-wrap; min-height: 1.625em; }
.note :is(h1, h2, h3, h4, h5, h6) { margin: 1.4em 0 .45em; font-size: 1em; font-weight: 650; line-height: 1.3; letter-spacing: -.012em; }
.note h1 { font-size: 1.65em; font-weight: 700; }
.note h2 { font-size: 1.35em; }
.note h3 { font-size: 1.15em; }
.note h5 { font-size: .925em; }
.note h6 { font-size: .875em; color: var(--muted); }
.note strong { font-weight: 650; }
.note del { color: var(--muted); }
.note mark { padding: .05em .15em; border-radius: .25em; background: var(--marker); color: inherit; }
.note :is(sub, sup) { font-size: .75em; line-height: 0; }
.note hr { margin: 1.75em 0; border: 0; border-top: 1px solid var(--line); }

.note :is(a, .link) { color: var(--accent); }
.note a { text-decoration: underline; text-decoration-thickness: 1px; text-underline-offset: .22em; text-decoration-color: color-mix(in srgb, currentColor 55%, transparent); }
.note :is(a:hover, a.unresolved) { text-decoration-color: currentColor; }
.note a.unresolved { text-decoration-style: dashed; }
.note .tag { padding: .15em .5em; border-radius: .55em; background: var(--tonal); color: var(--on-tonal); font-size: .85em; font-weight: 500; text-decoration: none; unicode-bidi: isolate; }
.note :focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

.note :is(ul, ol) { padding: 0; }
.note li { position: relative; margin-block: .25em; margin-inline-start: 1.85em; }
.note ol:has(> :nth-child(100)) > li { margin-inline-start: 2.8em; }
.note li::marker { color: var(--muted); font-variant-numeric: tabular-nums; }
.note li > :is(p, ul, ol) { margin: 0; }
.note .loose > li, .note li > p + :not(ul, ol) { margin-top: .6em; }
.note li.task { list-style: none; }
.note .done > p { color: var(--muted); text-decoration: line-through; }
.note .task > input { appearance: none; position: absolute; top: .26em; inset-inline-start: -1.75em; width: 1.1em; height: 1.1em; margin: 0; border: .11em solid var(--muted); border-radius: .25em; background: none; font: inherit; opacity: 1; }
.note .task > input:checked { border-color: var(--accent); }
.note .task > input:checked::before { content: ''; position: absolute; top: .13em; left: .33em; width: .3em; height: .55em; border: solid var(--accent); border-width: 0 .13em .13em 0; transform: rotate(45deg); }
.note .task > input:enabled { cursor: pointer; }
.note .task > input:enabled::after { content: ''; position: absolute; inset: -.45em -.8em; }
.note dt { font-weight: 650; }
.note dd { margin: 0 0 .5em; margin-inline-start: 1.85em; }
.note blockquote { padding-inline-start: 1em; border-inline-start: 3px solid var(--line); color: var(--muted); }
.note summary { cursor: pointer; font-weight: 600; }
.note :is(figcaption, caption) { color: var(--muted); font-size: .875em; }

.note :is(pre, code, kbd) { font-family: var(--mono, monospace); font-size: .875em; font-variant-ligatures: none; }
.note :is(code, kbd) { padding: .12em .35em; border-radius: .4em; background: var(--inset); unicode-bidi: plaintext; }
.note kbd { border: 1px solid var(--line); border-bottom-width: 2px; }
.note pre { padding: 1em 1.25em; border-radius: 14px; background: var(--inset); line-height: 1.6; white-space: pre-wrap; overflow-wrap: anywhere; }
.note pre code { padding: 0; background: none; font-size: 1em; unicode-bidi: normal; }
${codeColors.join('\n')}
.note :is(.hljs-title, .hljs-section, .hljs-strong, .hljs-selector-class, .hljs-selector-id) { font-weight: 650; }
.note math { font-family: 'STIX Two Math', 'Cambria Math', 'Latin Modern Math', 'DejaVu Math TeX Gyre', math; font-size: 1.1em; }
.note .math.display { display: block; padding: .4em 0; overflow: auto hidden; text-align: center; }

.note .table { overflow-x: auto; }
.note table { min-width: 100%; border-collapse: collapse; font-size: .925em; line-height: 1.5; }
.note :is(th, td) { padding: .5em .75em; border: 1px solid var(--line); vertical-align: top; }
.note th { background: var(--inset); font-weight: 600; }
.note th:not([align]) { text-align: start; }

.note :is(img, video) { max-width: 100%; height: auto; border-radius: 8px; vertical-align: middle; }
.note audio { display: block; width: 100%; }
.note .absent { display: inline-block; max-width: 100%; margin: .15em 0; padding: .5em .85em; border: 1px dashed var(--line); border-radius: 12px; background: none; color: var(--muted); font: inherit; font-size: .875em; text-align: start; text-decoration: none; ${icon(`${FRAME}M10 8.5v7l5.5-3.5z`)}; }
.note .absent.image { ${icon(`${FRAME}M9 7a2 2 0 1 0 0 4a2 2 0 1 0 0-4M21 15l-4.5-4L6 21`)}; }
.note :is(a, button).absent { color: var(--accent); cursor: pointer; }
.note :is(a, button).absent:hover { background: var(--inset); }
.note .absent small { margin-inline-start: .3em; color: var(--muted); font-size: .9em; }

.note :is(.absent, .callout-title)::before, .note summary.callout-title::after { content: ''; display: inline-block; flex: none; width: 1.15em; height: 1.15em; margin-inline-end: .5em; background: currentColor; vertical-align: -.22em; -webkit-mask: var(--icon) center / contain no-repeat; mask: var(--icon) center / contain no-repeat; }
.note .callout { --tone: var(--accent); padding: .85em 1.15em; border-radius: 14px; background: var(--inset); background: color-mix(in srgb, var(--tone) 9%, var(--background)); ${icon(`${RING}M12 16v-4M12 8h.01`)}; }
.note .callout.tip { ${icon('M9 14c0-2-3-3-3-6a6 6 0 0 1 12 0c0 3-3 4-3 6M9 18h6M10 22h4')}; }
.note .callout.success { --tone: var(--success); ${icon(`${RING}M16 9l-5.5 5.5L8 12`)}; }
.note .callout.warning { --tone: var(--warning); ${icon('M12 3 2 21h20zM12 10v4M12 17.5h.01')}; }
.note .callout.danger { --tone: var(--danger); ${icon(`${RING}M15 9l-6 6M9 9l6 6`)}; }
.note .callout.quote { --tone: var(--muted); ${icon('M10 12H3V5h7v8c0 4-2 6-6 6M21 12h-7V5h7v8c0 4-2 6-6 6')}; }
.note .callout-title { display: flex; align-items: center; color: var(--tone); font-weight: 600; list-style: none; }
.note .callout-title::-webkit-details-marker { display: none; }
.note .callout > .callout-title + * { margin-top: .3em; }
.note summary.callout-title::after { margin-inline: auto 0; ${icon('M6 9l6 6 6-6')}; }
.note [open] > summary.callout-title::after { transform: scaleY(-1); }
.note .embed { padding: .75em 1.15em 1em; border: 1px solid var(--line); border-radius: 14px; }
.note .embed-title { margin-bottom: .5em; font-size: .85em; font-weight: 600; }

.note .footnote a { padding: 0 .15em; font-weight: 600; text-decoration: none; }
.note ol.footnotes { margin-top: 2.5em; padding-top: 1em; border-top: 1px solid var(--line); color: var(--muted); font-size: .875em; }
.note .footnotes p:first-child:nth-last-child(2) { display: inline; }
.note a.back { padding: 0 .4em; text-decoration: none; }
.note.note > :first-child, .note .embed > .embed-title + * { margin-top: 0; }
.note :is(blockquote, th, td, .callout, .embed) > :last-child { margin-bottom: 0; }
`;
