import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import LongList from '../../components/LongList';
import Pending from '../../components/Pending';
import Screen from '../../components/Screen';
import SearchBar from '../../components/SearchBar';
import { useOverlay } from '../../context/OverlayContext';
import { usePreference } from '../../hooks/usePreference';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { normalizeTag } from '../../notes/syntax';
import { tagCounts } from '../../store/tags';
import { space } from '../../theme/tokens';
import TagRow from './TagRow';
import { useTagActions } from './useTagActions';

export default function TagsScreen() {
  const { t } = useTranslation();
  const { menu } = useOverlay();
  const query = useStoreQuery(['tags.tree'], tagCounts);
  const all = query.data;
  const actionsFor = useTagActions(all ?? []);
  const [typed, setTyped] = useState('');
  const [byCount, setByCount] = usePreference('tags.byCount', false);
  const wanted = normalizeTag(typed);
  const tags = useMemo(() => {
    const found = all?.filter(({ name }) => name.includes(wanted)) ?? [];
    return byCount ? found.sort((a, b) => b.noteCount - a.noteCount) : found;
  }, [all, byCount, wanted]);

  return (
    <Screen
      scroll={false}
      title={t('tools.tags.title')}
      actions={
        <IconButton
          icon="arrow-down-up"
          label={t('tools.tags.byCount')}
          active={byCount}
          onPress={() => setByCount(!byCount)}
        />
      }
    >
      {!all ? (
        <Pending query={query} />
      ) : all.length === 0 ? (
        <EmptyState
          icon="tags"
          title={t('tools.tags.empty')}
          message={t('library.tag.hint')}
        />
      ) : (
        <>
          <SearchBar
            label={t('library.tag.find')}
            value={typed}
            onChangeText={setTyped}
            style={styles.search}
          />
          <LongList
            data={tags}
            keyExtractor={tag => tag.name}
            ListEmptyComponent={
              <EmptyState icon="search-x" title={t('tools.tags.notFound')} />
            }
            renderItem={({ item, index }) => (
              <TagRow
                tag={item}
                nested={!byCount && !wanted}
                first={index === 0}
                last={index === tags.length - 1}
                onPress={() => actionsFor(item.name).show.run()}
                onMenu={from =>
                  menu({
                    title: `#${item.name}`,
                    from,
                    items: Object.values(actionsFor(item.name)),
                  })
                }
              />
            )}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.md, marginBottom: 12 },
});
