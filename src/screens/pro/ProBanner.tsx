import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { goTo } from '../../navigation/go';
import { useStyles, type Look } from '../../theme/look';
import { useCramped } from '../../theme/size';
import { radius, TOUCH } from '../../theme/tokens';
import { spoken } from '../../utils/spoken';

/** Our own banner, which fetches nothing. */
export default function ProBanner() {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const cramped = useCramped();
  return (
    <Tap
      aria-label={spoken(t('pro.banner'), t('pro.summary'), t('pro.learnMore'))}
      onPress={() => goTo('Paywall')}
      style={styles.banner}
    >
      <Icon name="sparkles" size={18} color="accent" />
      {!cramped && (
        <Text variant="caption" color="muted" style={styles.words}>
          {t('pro.summary')}
        </Text>
      )}
      <Text variant="section" color="accent">
        {t('pro.learnMore')}
      </Text>
    </Tap>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: TOUCH,
      paddingHorizontal: 14,
      borderWidth: 1,
      borderRadius: radius.input,
      borderColor: colors.line,
    },
    words: { flex: 1 },
  });
