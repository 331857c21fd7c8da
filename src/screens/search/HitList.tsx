import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import Marked from '../../components/Marked';
import NoteTile from '../../components/NoteTile';
import SectionTitle from '../../components/SectionTitle';
import { useNoteMenu } from '../../components/useNoteActions';
import type { SearchHit } from '../../store/search';
import { space } from '../../theme/tokens';

interface Props {
  hits: readonly SearchHit[];
  /** Differs for each search, which starts at the top. */
  search: string;
  /** The index that the arrow keys have reached. */
  picked: number;
  onOpen: (hit: SearchHit) => void;
  /** Absent once all are loaded. */
  onMore?: () => void;
}

const UNANCHORED = { disabled: true };

export default function HitList({
  hits,
  search,
  picked,
  onOpen,
  onMore,
}: Props) {
  const { t } = useTranslation();
  const menu = useNoteMenu();
  const list = useRef<FlashListRef<SearchHit>>(null);
  const shown = useRef(search);

  useEffect(() => {
    if (shown.current !== search)
      list.current?.scrollToOffset({ offset: 0, animated: false });
    shown.current = search;
  }, [search]);
  useEffect(() => {
    if (picked >= 0)
      void list.current?.scrollToIndex({ index: picked, viewPosition: 0.5 });
  }, [picked]);

  return (
    <FlashList
      ref={list}
      data={hits}
      extraData={picked}
      onEndReached={onMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      // In a browser this would take the focus from the field at any scroll, also one by the arrow keys.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <SectionTitle
          title={
            onMore
              ? t('search.best')
              : t('common.notes', { count: hits.length })
          }
        />
      }
      renderItem={({ item, index }) => (
        <NoteTile
          note={item}
          open={index === picked}
          title={
            <Marked
              variant="subheading"
              text={item.title}
              ranges={item.titleMarks}
            />
          }
          snippet={
            item.excerpt.text && (
              <Marked
                variant="small"
                color="muted"
                text={item.excerpt.text}
                ranges={item.excerpt.marks}
              />
            )
          }
          onPress={() => onOpen(item)}
          onMenu={menu}
          style={styles.hit}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingBottom: space.xl },
  hit: { marginBottom: 10 },
});
