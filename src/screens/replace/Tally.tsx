import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import Tick from '../../components/Tick';
import type { MatchCounts, Survey } from '../../store/replace';
import { space, TOUCH } from '../../theme/tokens';
import type { Choices } from './useChoices';

interface Props {
  survey: Survey;
  choices: Choices;
}

export default function Tally({ survey: { notes }, choices }: Props) {
  const { t } = useTranslation();
  const total = (kind: keyof MatchCounts) =>
    notes.reduce((sum, note) => sum + note[kind], 0);
  const inLinks = total('inLinks');
  const allLinks = t('tools.replace.allLinks', { count: inLinks });
  return (
    <View style={styles.tally}>
      <Text role="status" variant="section" color="muted" style={styles.shrink}>
        {t('tools.replace.summary', {
          matches: t('tools.replace.matches', {
            count: total('inText') + inLinks,
          }),
          notes: t('common.notes', { count: notes.length }),
        })}
      </Text>
      {inLinks > 0 && (
        <Tick
          label={allLinks}
          checked={choices.allLinks}
          onChange={choices.tickLinks}
          style={styles.shrink}
        >
          <Text variant="caption" style={styles.shrink}>
            {allLinks}
          </Text>
        </Tick>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  tally: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH,
    paddingStart: space.lg,
    paddingEnd: space.sm,
  },
});
