import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import { useEditorSession } from '../../../context/OpenNoteContext';
import { useOverlay } from '../../../context/OverlayContext';
import type { TableCommand } from '../../../editing/protocol';
import { useObserved } from '../../../hooks/useObserved';
import type { NoteFormat } from '../../../notes/types';
import { Refusal } from '../../../utils/refusal';
import { TOOL_ICONS, TOOLS, type Tool } from './tools';

const TABLE_COMMANDS: TableCommand[] = [
  'addRow',
  'addColumn',
  'removeRow',
  'removeColumn',
  'removeTable',
];

/** An address as people type it, with the scheme that they leave out. */
function webAddress(typed: string): string {
  if (/^(?:https?:\/\/|mailto:|tel:)\S/i.test(typed)) return typed;
  if (/^[^\s@:/]+@[^\s@:/]+$/.test(typed)) return `mailto:${typed}`;
  if (/^[^\s.:/]+\.\S+$/.test(typed)) return `https://${typed}`;
  throw new Refusal('editor.webLink.refused');
}

/** A format's tools, each with its state at the cursor. */
export function useTools(format: NoteFormat) {
  const { t } = useTranslation();
  const session = useEditorSession();
  const { menu, prompt } = useOverlay();
  const { active, href } = useObserved(session.marks);
  const level = ([1, 2, 3] as const).find(n => active.includes(`heading${n}`));

  function setWebLink(address: string | null) {
    session.focus();
    session.page.tell('setWebLink', address);
  }

  async function askAddress() {
    const typed = await prompt({
      title: t('editor.webLink.title'),
      label: t('editor.webLink.address'),
      confirm: t('common.save'),
      initial: href ?? '',
      submit: text => Promise.resolve(text).then(webAddress),
    });
    if (typed) setWebLink(webAddress(typed));
  }

  function apply(tool: Tool, from?: GestureResponderEvent) {
    const title = t(`editor.tools.${tool}`);
    if (tool === 'table' && format === 'rich' && active.includes('table')) {
      const items = TABLE_COMMANDS.map(command => ({
        label: t(`editor.tools.${command}`),
        danger: command === 'removeTable',
        run: () => session.run(command),
      }));
      menu({ title, from, items });
    } else if (tool !== 'webLink') {
      session.run(tool);
    } else if (href) {
      const items = [
        { label: t('editor.webLink.change'), detail: href, run: askAddress },
        { label: t('editor.webLink.remove'), run: () => setWebLink(null) },
      ];
      menu({ title, from, items });
    } else {
      void askAddress();
    }
  }

  return TOOLS[format].map(tool => {
    const heading = tool === 'heading' && level;
    return {
      label: t(`editor.tools.${tool}`),
      icon: heading ? (`heading-${heading}` as const) : TOOL_ICONS[tool],
      checked: Boolean(heading) || active.some(style => style === tool),
      run: (from?: GestureResponderEvent) => apply(tool, from),
    };
  });
}
