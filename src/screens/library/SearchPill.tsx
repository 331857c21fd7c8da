import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CommandButton from '../../components/CommandButton';
import Icon from '../../components/Icon';
import ShortcutHint, { useKeyNames } from '../../components/ShortcutHint';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { useRunCommand } from '../../context/CommandContext';
import { useWorkspaceDetails } from '../../context/WorkspaceContext';
import { useStyles, type Look } from '../../theme/look';
import { useCramped, useSize } from '../../theme/size';
import { radius, space } from '../../theme/tokens';
import { spoken } from '../../utils/spoken';

/** Looks like the search bar that it leads to. On a wide screen it holds the palette's button too. */
export default function SearchPill() {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const size = useSize();
  const cramped = useCramped();
  const keyNames = useKeyNames();
  const run = useRunCommand();
  const count = useWorkspaceDetails().noteCount;
  return (
    <View style={styles.pill}>
      <Tap onPress={() => run('search')} style={styles.search}>
        <Icon name="search" color="muted" />
        <Text
          variant="body"
          color="muted"
          numberOfLines={1}
          style={styles.words}
        >
          {cramped ? t('library.search') : t('library.searchCount', { count })}
        </Text>
      </Tap>
      {size === 'tablet' && <CommandButton id="palette" />}
      {size === 'desktop' && (
        <Tap
          aria-label={spoken(t('library.palette.title'), keyNames('Mod-k'))}
          tooltip={t('library.palette.title')}
          onPress={() => run('palette')}
          style={styles.keys}
        >
          <ShortcutHint shortcut="Mod-k" />
        </Tap>
      )}
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    pill: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.raised,
    },
    search: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      minHeight: 52,
      paddingStart: space.md,
      borderRadius: radius.pill,
    },
    words: { flex: 1 },
    keys: { marginEnd: 6, padding: 12, borderRadius: radius.pill },
  });
