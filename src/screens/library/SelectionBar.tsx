import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { useNoteActions } from '../../components/useNoteActions';
import { useFilter } from '../../context/FilterContext';
import { useOverlay, type MenuItem } from '../../context/OverlayContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { noteIdsIn } from '../../store/lists';
import type { NoteSummary } from '../../store/types';
import { useStyles, type Look } from '../../theme/look';
import { radius, space } from '../../theme/tokens';
import { useOrganizeItem } from '../suggest/useOrganizeItem';

interface Props {
  selection: ReadonlySet<string>;
  /** The notes that the list has loaded. */
  notes: readonly NoteSummary[];
  onChange: (selection: ReadonlySet<string> | null) => void;
}

export default function SelectionBar({ selection, notes, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const ws = useWorkspace();
  const { filter } = useFilter();
  const { menu, attempt } = useOverlay();
  const allStarred = notes.every(
    note => note.favorite || !selection.has(note.id),
  );
  const { trash, ...actions } = useNoteActions()([...selection], allStarred);
  const organize = useOrganizeItem()([...selection]);
  const items = [...Object.values(actions), organize, trash].map(
    (item): MenuItem => ({
      ...item,
      run: () => {
        onChange(null);
        return item.run();
      },
    }),
  );
  const title = t('library.select.count', { count: selection.size });

  return (
    <View role="toolbar" aria-label={title} style={styles.bar}>
      <IconButton
        icon="x"
        color="onTonal"
        label={t('library.select.end')}
        onPress={() => onChange(null)}
      />
      <Text role="status" variant="button" color="onTonal" style={styles.count}>
        {title}
      </Text>
      <IconButton
        icon="check-check"
        color="onTonal"
        label={t('library.select.all')}
        onPress={() =>
          attempt(async () => onChange(new Set(await noteIdsIn(ws, filter))))
        }
      />
      <IconButton
        icon="ellipsis-vertical"
        color="onTonal"
        label={t('library.select.actions')}
        disabled={selection.size === 0}
        onPress={from => menu({ title, from, items })}
      />
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    bar: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 52,
      paddingHorizontal: space.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.tonal,
    },
    count: { flex: 1, paddingHorizontal: space.xs },
  });
