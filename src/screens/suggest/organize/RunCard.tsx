import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import SwitchRow from '../../../components/SwitchRow';
import Text from '../../../components/Text';
import { explain } from '../../../locales/explain';
import { useStyles, type Look } from '../../../theme/look';
import { useCramped } from '../../../theme/size';
import { radius, space } from '../../../theme/tokens';
import type { Organizing } from './useOrganizing';

interface Props {
  organizing: Organizing;
  title: string;
  action: 'start' | 'resume';
  onPress: () => void;
}

/** Starts or resumes a run, with or without the model. */
export default function RunCard({ organizing, title, action, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const { error, offline, withModel, setWantsModel } = organizing;
  const icon = offline ? 'wifi-off' : 'sparkles';
  return (
    <View style={styles.card}>
      <Text role="heading" aria-level={2} variant="subheading">
        {title}
      </Text>
      {action === 'start' && (
        <Text
          variant="small"
          color="muted"
        >{`${t('suggest.organize.about')} ${t('suggest.untouched')}`}</Text>
      )}
      {error !== undefined && <Banner kind="error" message={explain(error)} />}
      <SwitchRow
        icon={useCramped() ? undefined : icon}
        title={t('suggest.organize.askModel')}
        detail={
          offline
            ? t('suggest.offline')
            : t(`suggest.organize.${withModel ? 'modelOn' : 'modelOff'}`)
        }
        fill="page"
        value={withModel}
        disabled={offline}
        onChange={setWantsModel}
      />
      <Button
        kind={action === 'start' ? 'main' : 'tonal'}
        icon={action === 'start' ? 'wand-sparkles' : 'play'}
        label={t(`suggest.organize.${action}`)}
        onPress={onPress}
      />
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    card: {
      gap: 12,
      padding: space.md,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
  });
