import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  ScrollView,
  View,
  type TextInputKeyPressEvent,
} from 'react-native';
import SearchBar from '../../components/SearchBar';
import { useOverlay } from '../../context/OverlayContext';
import { useStretch } from '../../theme/size';
import { TOUCH } from '../../theme/tokens';
import PaletteLine from './PaletteLine';
import { usePaletteRows } from './usePaletteRows';

const steps: Record<string, number | undefined> = { ArrowDown: 1, ArrowUp: -1 };

/** How many lines stay in sight above the active one. */
const LINES_ABOVE = 4;

export default function PaletteSearch({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { attempt } = useOverlay();
  const height = TOUCH * useStretch();
  const scroller = useRef<ScrollView>(null);
  const [typed, setTyped] = useState('');
  const [active, setActive] = useState(0);
  const [taken, setTaken] = useState<number | null>(null);
  const { rows, settled } = usePaletteRows(typed);

  // Enter may come before the rows for the last letter do.
  const chosen = settled && taken !== null ? rows[taken] : undefined;
  useEffect(() => {
    if (!chosen) return;
    onClose();
    attempt(chosen.run);
  }, [attempt, chosen, onClose]);

  function activate(index: number) {
    if (index === active) return;
    setActive(index);
    const y = Math.max(0, index - LINES_ABOVE) * height;
    scroller.current?.scrollTo({ y, animated: false });
  }

  function onKeyPress(event: TextInputKeyPressEvent) {
    const step = steps[event.nativeEvent.key];
    if (!step || rows.length === 0) return;
    event.preventDefault();
    activate((active + step + rows.length) % rows.length);
  }

  const title = t('library.palette.title');
  return (
    <>
      <SearchBar
        autoFocus
        role="combobox"
        aria-expanded
        aria-controls="palette-rows"
        aria-activedescendant={rows[active] && `palette-${active}`}
        label={t('library.palette.prompt')}
        enterKeyHint="go"
        value={typed}
        onChangeText={text => {
          setTyped(text);
          activate(0);
        }}
        onKeyPress={onKeyPress}
        onSubmitEditing={() => setTaken(active)}
      />
      <ScrollView ref={scroller} keyboardShouldPersistTaps="always">
        <View id="palette-rows" aria-label={title} {...listbox}>
          {rows.map(({ icon, label, detail, shortcut, matched }, index) => (
            <PaletteLine
              key={index}
              {...{ icon, label, detail, shortcut, index, height }}
              matched={matched?.join() ?? ''}
              active={index === active}
              onTake={setTaken}
            />
          ))}
        </View>
      </ScrollView>
    </>
  );
}

/** Phones know no such role. */
const listbox = Platform.select<object>({ web: { role: 'listbox' } });
