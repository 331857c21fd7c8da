import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSettings } from '../../context/SettingsContext';
import type { ViewMode } from '../../editing/protocol';
import type { NoteFormat } from '../../notes/types';
import { useLow, useSize } from '../../theme/size';

/** About 70 characters, with the padding on each side, at a text size of 16. */
const COLUMN = 680;
const LEAST_FOR_SIDE_PANE = 690;
const LEAST_FOR_SPLIT = 560;
const LEAST_FOR_BOTH = 1150;
const LEAST_FOR_FULL_BAR = 540;
/** Under this width the top bar has no room for Contents. */
const NARROW = 350;
/** Under this height, as over a phone's keyboard, the text needs all the room. */
const CRAMPED = 540;

/** How the pane shares out the room that the shell gave it. */
export function usePaneLayout(format: NoteFormat | undefined) {
  const size = useSize();
  const low = useLow();
  const { fontScale, ...window } = useWindowDimensions();
  const { markdownView, sidePane, textSize } = useSettings().settings;
  const [room, setRoom] = useState({ width: window.width, cramped: false });
  const [chosen, setChosen] = useState({ mode: markdownView, markdownView });
  const wanted =
    chosen.markdownView === markdownView ? chosen.mode : markdownView;

  const layout = useMemo(() => {
    const { width, cramped } = room;
    const canSplit = width >= LEAST_FOR_SPLIT;
    const possible = format === 'markdown' && (wanted !== 'split' || canSplit);
    const mode: ViewMode = possible ? wanted : 'write';
    const split = mode === 'split';
    const fitsSidePane =
      size === 'desktop' &&
      width >= (split ? LEAST_FOR_BOTH : LEAST_FOR_SIDE_PANE);
    const sideWidth =
      fitsSidePane && sidePane ? Math.min(320, Math.round(width * 0.33)) : 0;
    const card = width - sideWidth;
    const side = card >= 640 ? 56 : card >= LEAST_FOR_FULL_BAR ? 40 : 20;
    const scale = (textSize * fontScale) / 16;
    return {
      phone: size === 'phone',
      width: card,
      compact: card < LEAST_FOR_FULL_BAR * fontScale,
      narrow: card < NARROW * fontScale,
      cramped,
      low,
      canSplit,
      mode,
      setMode: (next: ViewMode) => setChosen({ mode: next, markdownView }),
      fitsSidePane,
      /** 0 while the side pane is not shown. */
      sideWidth,
      textSize: 16 * scale,
      column: split
        ? { width: card, side: Math.min(side, 32) }
        : { width: COLUMN * scale, side },
    };
  }, [
    room,
    format,
    wanted,
    size,
    low,
    sidePane,
    textSize,
    fontScale,
    markdownView,
  ]);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    const cramped = height < CRAMPED * Math.max(1, fontScale);
    if (width > 0 && (width !== room.width || cramped !== room.cramped)) {
      setRoom({ width, cramped });
    }
  }

  return { layout, onLayout };
}

export type PaneLayout = ReturnType<typeof usePaneLayout>['layout'];
