const HEADINGS = 'h1,h2,h3,h4,h5,h6';
const FORMATTING = `a[href],b,strong,i,em,s,del,mark,code,pre,img,${HEADINGS},li,blockquote,table,hr`;
const FORMATTING_STYLE =
  /font-weight: ?(?:bold|[6-9]00)|font-style: ?italic|mso-list/;
const BLOCKS = `p,div,ul,ol,table,${HEADINGS}`;

export const parseHtml = (html: string) =>
  new DOMParser().parseFromString(html, 'text/html').body;

/** Word writes a list as paragraphs, each with its level in a style and its bullet as text. */
function rebuildWordLists(body: HTMLElement) {
  const page = body.ownerDocument;
  let open: HTMLElement[] = [];
  for (const paragraph of body.querySelectorAll('p[style*="mso-list"]')) {
    const level = /level(\d)/.exec(paragraph.getAttribute('style')!)?.[1];
    if (!level) continue;
    const marker = paragraph.querySelector('[style*="Ignore"]');
    const numbered = /^\(?\w+[.)]/.test(marker?.textContent.trim() ?? '');
    marker?.remove();
    if (paragraph.previousElementSibling !== open[0]) open = [];
    open = open.slice(0, Number(level));
    if (open.length < Math.max(1, Number(level))) {
      const list = page.createElement(numbered ? 'ol' : 'ul');
      const parent = open.at(-1)?.lastElementChild;
      if (parent) parent.append(list);
      else paragraph.before(list);
      do open.push(list);
      while (open.length < Number(level));
    }
    open.at(-1)!.appendChild(page.createElement('li')).append(paragraph);
  }
}

function markTaskLists(body: HTMLElement) {
  for (const list of body.querySelectorAll('ul')) {
    const items = [...list.querySelectorAll<HTMLElement>(':scope > li')];
    const boxes = items.map(item =>
      item.querySelector<HTMLInputElement>('input[type=checkbox]'),
    );
    if (boxes.some((box, at) => box?.closest('li') !== items[at])) continue;
    list.dataset.type = 'taskList';
    items.forEach((item, at) => {
      item.dataset.type = 'taskItem';
      item.dataset.checked = String(boxes[at]!.checked);
      // Tiptap takes the first div of a task as the whole of it.
      const content = body.ownerDocument.createElement('div');
      content.append(...item.childNodes);
      item.append(content);
    });
  }
}

/** Code on web pages often has an element for each line, and no line ends. */
function flattenCode(body: HTMLElement) {
  for (const end of body.querySelectorAll('pre br')) end.replaceWith('\n');
  for (const line of body.querySelectorAll('pre div')) {
    if (line.nextSibling && !line.textContent.endsWith('\n')) line.append('\n');
    line.replaceWith(...line.childNodes);
  }
}

function keepSpacing(body: HTMLElement) {
  for (const span of body.querySelectorAll<HTMLElement>(
    '[style*="mso-tab-count"]',
  )) {
    const count = /mso-tab-count: ?(\d{1,2})/.exec(
      span.getAttribute('style')!,
    )?.[1];
    span.textContent = '\t'.repeat(Number(count ?? 1));
    span.style.whiteSpace = 'pre';
  }
  for (const paragraph of body.querySelectorAll('p')) {
    if (!paragraph.textContent.trim() && !paragraph.querySelector('img')) {
      paragraph.replaceChildren();
    }
  }
  // Google Docs writes a blank line as a break between paragraphs.
  for (const lineBreak of body.querySelectorAll('br')) {
    const before = lineBreak.previousSibling;
    if (before instanceof Element && before.matches(BLOCKS)) {
      lineBreak.replaceWith(body.ownerDocument.createElement('p'));
    }
  }
}

/** What was copied from the preview links by attributes, and its addresses lead nowhere. */
function restoreOwnLinks(body: HTMLElement) {
  for (const link of body.querySelectorAll<HTMLElement>(
    'a[data-link][data-from], a.tag[data-tag]',
  )) {
    const { link: target, anchor } = link.dataset;
    const place = anchor ? `${target}#${anchor}` : target;
    const words = link.textContent;
    const label = words === place ? '' : `|${words}`;
    link.replaceWith(place ? `[[${place}${label}]]` : words);
  }
}

function settleMedia(body: HTMLElement) {
  for (const media of body.querySelectorAll('img,audio,video')) {
    const alt = media.getAttribute('alt') ?? '';
    // Any other address means something only to the program that it was copied from.
    const reachable = /^(?:https?:|data:image\/)/i.test(
      media.getAttribute('src') ?? '',
    );
    const isEmoji = /^\p{Extended_Pictographic}\P{L}*$/u.test(alt);
    const next = media.nextSibling;
    if (!reachable || isEmoji) media.replaceWith(alt);
    else if (next instanceof Text) next.data = next.data.trimStart();
  }
}

/** A title that can't be a heading where it stands becomes a bold paragraph. */
function demoteTitles(body: HTMLElement) {
  for (const title of body.querySelectorAll(
    `summary, li > :is(${HEADINGS}):first-child`,
  )) {
    const paragraph = body.ownerDocument.createElement('p');
    const words = body.ownerDocument.createElement('strong');
    paragraph.appendChild(words).append(...title.childNodes);
    title.replaceWith(paragraph);
  }
}

/** Turns what browsers and word processors put on the clipboard into plain structure. */
export function cleanHtml(html: string) {
  if (html.includes('data-pm-slice')) return html;
  const body = parseHtml(html);
  body
    .querySelectorAll('script,style,br.Apple-interchange-newline')
    .forEach(noise => noise.remove());
  settleMedia(body);
  demoteTitles(body);
  restoreOwnLinks(body);
  rebuildWordLists(body);
  markTaskLists(body);
  flattenCode(body);
  keepSpacing(body);
  return body.innerHTML;
}

/** `code` comes from a code editor, whose HTML only colours the text. */
export function clipboardKind(
  data: DataTransfer,
): 'code' | 'formatted' | 'text' {
  const html = data.getData('text/html');
  if (!html) return 'text';
  const body = parseHtml(html);
  const only = body.children.length === 1 && body.firstElementChild;
  if (only instanceof HTMLDivElement && only.style.whiteSpace === 'pre') {
    return 'code';
  }
  return body.querySelector(FORMATTING) || FORMATTING_STYLE.test(html)
    ? 'formatted'
    : 'text';
}
