import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  StyleSheet,
  type TextInput,
  type TextInputKeyPressEvent,
  View,
} from 'react-native';
import IconButton from '../../components/IconButton';
import Pending from '../../components/Pending';
import SearchBar from '../../components/SearchBar';
import { useFilter } from '../../context/FilterContext';
import { useAction } from '../../hooks/useAction';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePreference } from '../../hooks/usePreference';
import { useStorePages } from '../../hooks/useStoreQuery';
import { goBack, showNote } from '../../navigation/go';
import { LONGEST_QUERY, type SearchHit, searchNotes } from '../../store/search';
import { useSize } from '../../theme/size';
import { space } from '../../theme/tokens';
import HitList from './HitList';
import NothingFound from './NothingFound';
import SearchChips, { type Narrowing } from './SearchChips';
import SearchStart from './SearchStart';

interface Props {
  /** The query in the route. */
  asked?: string;
}

const MOST_RECENT = 6;
const NONE: string[] = [];
const STEPS: Record<string, number | undefined> = { ArrowDown: 1, ArrowUp: -1 };

function spotOf({ excerpt: { text, marks } }: SearchHit) {
  const first = marks.at(0);
  return (
    first && {
      text: `"${text.slice(first.from, first.to).replace(/["“”]/g, ' ')}"`,
    }
  );
}

export default function Finder({ asked }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<{
    setParams: (params: { query: string }) => void;
  }>();
  const act = useAction();
  const paddingBottom = useBottomInset();
  const desktop = useSize() === 'desktop';
  const field = useRef<TextInput>(null);
  const list = useRef<FlashListRef<SearchHit>>(null);
  const [typed, setTyped] = useState(asked ?? '');
  const [lastAsked, setLastAsked] = useState(asked);
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const [picked, setPicked] = useState(-1);
  const [recent, setRecent] = usePreference('search.recent', NONE);
  const chips = useFilter();
  if (asked !== lastAsked) {
    setLastAsked(asked);
    setTyped(asked ?? typed);
  }

  const query = typed.trim();
  const filter = { ...chips.filter, ...narrowing };
  const filtered = chips.filtered || Object.values(narrowing).some(Boolean);
  const searching = query !== '' || filtered;
  const results = useStorePages(
    ['search', query, filter],
    (ws, after) => searchNotes(ws, query, { filter, after }),
    {
      enabled: searching,
      keepPrevious: searching,
    },
  );
  // Drawing the cards gives way to the next key.
  const hits = useDeferredValue(results.items);

  function type(text: string) {
    setTyped(text);
    setPicked(-1);
  }

  const search = JSON.stringify([query, filter]);
  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [search],
  );

  function open(hit: SearchHit) {
    if (query)
      setRecent(
        [query, ...recent.filter(other => other !== query)].slice(
          0,
          MOST_RECENT,
        ),
      );
    navigation.setParams({ query: typed });
    Keyboard.dismiss();
    showNote(hit.id, spotOf(hit));
  }

  // The list's handlers never change, or each key would draw the old cards again before its query could start.
  const latest = useRef({ open, results });
  useEffect(() => void (latest.current = { open, results }));
  const onOpen = useCallback((hit: SearchHit) => latest.current.open(hit), []);
  const onMore = useCallback(() => latest.current.results.loadMore(), []);

  function moveWithArrows(event: TextInputKeyPressEvent) {
    const step = STEPS[event.nativeEvent.key];
    if (!step || !hits) return;
    event.preventDefault();
    const index = Math.max(0, Math.min(hits.length - 1, picked + step));
    setPicked(index);
    void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }

  /** On a touch keyboard, Search only puts the keyboard away. */
  function submit() {
    if (!searching) return;
    if (hits?.[picked]) return open(hits[picked]);
    if (!desktop) return;
    // The cards may still be those of the key before.
    void act(async ws => {
      const { items } = await searchNotes(ws, query, { filter, limit: 1 });
      if (items.length > 0) open(items[0]);
    });
  }

  function found() {
    if (!hits || results.error) return <Pending query={results} />;
    if (hits.length > 0) {
      return (
        <HitList
          hits={hits}
          ref={list}
          picked={picked}
          onOpen={onOpen}
          onMore={onMore}
        />
      );
    }
    const clear = () => {
      chips.only();
      setNarrowing({});
    };
    return (
      <NothingFound query={query} onClear={filtered ? clear : undefined} />
    );
  }

  return (
    <View style={[styles.column, { paddingBottom }]}>
      <View style={styles.bar}>
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={goBack}
        />
        <SearchBar
          ref={field}
          autoFocus={!asked}
          label={t('search.field')}
          value={typed}
          maxLength={LONGEST_QUERY}
          onChangeText={type}
          onKeyPress={moveWithArrows}
          blurOnSubmit={!desktop}
          onSubmitEditing={submit}
          style={styles.field}
        />
      </View>
      <SearchChips narrowing={narrowing} onNarrow={setNarrowing} />
      {searching ? (
        found()
      ) : (
        <SearchStart
          recent={recent}
          onForget={() => setRecent(NONE)}
          onPick={text => {
            type(text);
            field.current?.focus();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: 760, alignSelf: 'center' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingTop: 12,
    paddingBottom: space.xs,
    paddingStart: 6,
    paddingEnd: space.md,
  },
  field: { flex: 1 },
});
