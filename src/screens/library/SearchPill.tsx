import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { useWorkspaceDetails } from '../../context/WorkspaceContext';
import { goTo } from '../../navigation/go';
import { useStyles, type Look } from '../../theme/look';
import { radius, space } from '../../theme/tokens';

/** Looks like the search bar that it leads to. */
export default function SearchPill() {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const count = useWorkspaceDetails().noteCount;
  return (
    <Tap onPress={() => goTo('Search')} style={styles.pill}>
      <Icon name="search" color="muted" />
      <Text variant="body" color="muted" numberOfLines={1} style={styles.words}>
        {t('library.searchCount', { count })}
      </Text>
    </Tap>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    pill: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      minHeight: 52,
      paddingHorizontal: space.md,
      borderRadius: radius.pill,
      backgroundColor: colors.raised,
    },
    words: { flex: 1 },
  });
