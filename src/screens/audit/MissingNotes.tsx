import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import LongList from '../../components/LongList';
import NotePicker from '../../components/NotePicker';
import Pending from '../../components/Pending';
import Text from '../../components/Text';
import { useOverlay } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useStorePages } from '../../hooks/useStoreQuery';
import { showNote } from '../../navigation/go';
import {
  pageMissing,
  redirectMissing,
  type MissingNote,
} from '../../store/audit';
import { followLink } from '../../store/notes';
import { space } from '../../theme/tokens';
import AllClear from './AllClear';
import Finding from './Finding';

export default function MissingNotes() {
  const { t } = useTranslation();
  const { present, toast } = useOverlay();
  const act = useAction();
  const list = useStorePages(['audit', 'unresolved'], (ws, after) =>
    pageMissing(ws, { after }),
  );
  if (!list.items) return <Pending query={list} />;
  if (list.items.length === 0) return <AllClear list="unresolved" />;

  const create = (missing: MissingNote) =>
    act(async ws => {
      const { id } = await followLink(ws, missing.sourceId, missing);
      toast(t('tools.audit.created', { title: missing.target }), {
        label: t('tools.audit.open'),
        run: () => showNote(id),
      });
    });
  const redirect = ({ leaf, target }: MissingNote) =>
    present(close => (
      <NotePicker
        title={t('tools.audit.redirect', { title: target })}
        like={target}
        onClose={close}
        onPick={({ id }) =>
          void act(
            ws => redirectMissing(ws, leaf, id),
            ({ notes }) => t('tools.audit.redirected', { count: notes.length }),
          )
        }
      />
    ));

  return (
    <>
      <Text variant="small" color="muted" style={styles.about}>
        {t('tools.audit.unresolved.about')}
      </Text>
      <LongList
        data={list.items}
        keyExtractor={missing => missing.leaf}
        onEndReached={list.loadMore}
        onEndReachedThreshold={3}
        renderItem={({ item }) => (
          <Finding
            title={item.target}
            detail={t('tools.audit.from', {
              title: item.sourceTitle,
              count: item.noteCount - 1,
            })}
            onPress={() =>
              showNote(item.sourceId, { text: `"${item.target}"` })
            }
            leading={
              <View style={styles.sign}>
                <Icon name="circle-dashed" size={20} color="muted" />
              </View>
            }
          >
            <IconButton
              icon="link-2"
              color="muted"
              label={t('tools.audit.redirect', { title: item.target })}
              onPress={() => redirect(item)}
            />
            <Button
              compact
              kind="tonal"
              label={t('tools.audit.unresolved.mend')}
              aria-label={t('tools.audit.unresolved.mendNamed', {
                title: item.target,
              })}
              onPress={() => void create(item)}
            />
          </Finding>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  about: { paddingHorizontal: space.lg, paddingTop: 13, paddingBottom: 14 },
  sign: { paddingHorizontal: 12 },
});
