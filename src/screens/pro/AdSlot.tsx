import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { useAccount } from '../../context/AccountContext';
import { goTo } from '../../navigation/go';
import { useStyles, type Look } from '../../theme/look';
import { radius, space, TOUCH } from '../../theme/tokens';
import { spoken } from '../../utils/spoken';

/** The one banner that free users see. It fetches nothing, and stands under the list, so no note moves as it comes or goes. */
export default function AdSlot({ inset }: { inset: number }) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  return useAccount().pro.proActive ? null : (
    <Tap
      aria-label={spoken(t('pro.banner'), t('pro.summary'), t('pro.learnMore'))}
      onPress={() => goTo('Paywall')}
      style={[styles.banner, { marginHorizontal: inset }]}
    >
      <Icon name="sparkles" size={18} color="accent" />
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        style={styles.words}
      >
        {t('pro.summary')}
      </Text>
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
      marginVertical: space.sm,
      paddingHorizontal: 14,
      borderWidth: 1,
      borderRadius: radius.input,
      borderColor: colors.line,
    },
    words: { flex: 1 },
  });
