import type { FlashListRef } from '@shopify/flash-list';
import { memo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import LongList from '../../components/LongList';
import Marked from '../../components/Marked';
import NoteTile from '../../components/NoteTile';
import SectionTitle from '../../components/SectionTitle';
import { useNoteMenu } from '../../components/useNoteActions';
import { HITS_A_PAGE, type SearchHit } from '../../store/search';
import { space } from '../../theme/tokens';

interface Props {
  hits: readonly SearchHit[];
  ref: Ref<FlashListRef<SearchHit>>;
  /** The index that the arrow keys have reached. */
  picked: number;
  onOpen: (hit: SearchHit) => void;
  onMore: () => void;
}

function HitList({ hits, ref, picked, onOpen, onMore }: Props) {
  const { t } = useTranslation();
  const menu = useNoteMenu();
  return (
    <LongList
      ref={ref}
      data={hits}
      extraData={picked}
      onEndReached={onMore}
      onEndReachedThreshold={1}
      // In a browser this would take the focus from the field at any scroll, also one by the arrow keys.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <SectionTitle
          title={
            hits.length >= HITS_A_PAGE
              ? t('search.best')
              : t('common.notes', { count: hits.length })
          }
        />
      }
      renderItem={({ item, index }) => (
        <NoteTile
          note={{ ...item, snippet: item.excerpt.text }}
          open={index === picked}
          title={
            <Marked
              variant="subheading"
              text={item.title}
              ranges={item.titleMarks}
            />
          }
          snippet={
            item.excerpt.marks.length === 0 ? undefined : (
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

export default memo(HitList);

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingBottom: space.xl },
  hit: { marginBottom: 10 },
});
