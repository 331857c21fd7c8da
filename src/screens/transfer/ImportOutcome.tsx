import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import LongList from '../../components/LongList';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import { useFilter } from '../../context/FilterContext';
import { explain } from '../../locales/explain';
import { showView } from '../../navigation/go';
import {
  type ImportReport,
  SKIP_VALUES,
  type Skipped,
} from '../../store/transfer/report';
import { type Look, useStyles } from '../../theme/look';
import { radius, space } from '../../theme/tokens';
import OtherApps from './OtherApps';
import StepCard from './StepCard';

interface Props {
  report: ImportReport;
  onAgain: () => void;
}

const isHarmless = (file: Skipped) => file.kind === 'unused';

export default function ImportOutcome({ report, onAgain }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const { only } = useFilter();
  const skipped = useMemo(
    () =>
      [...report.skipped].sort(
        (a, b) => Number(isHarmless(a)) - Number(isHarmless(b)),
      ),
    [report],
  );
  const facts = (['attachments', 'unchanged', 'left'] as const)
    .filter(fact => report[fact] > 0)
    .map(fact => t(`transfer.import.${fact}`, { count: report[fact] }));
  const gotNothing = report.notes === 0 && facts.length === 0;
  const failed = skipped.filter(file => !isHarmless(file)).length;
  if (failed) facts.push(t('transfer.import.failed', { count: failed }));
  const foundNothing = gotNothing && !failed;

  const summary = (
    <View style={styles.summary}>
      {report.failure ? (
        <Banner kind="error" message={explain(report.failure)} />
      ) : null}
      <StepCard
        icon={gotNothing || report.left > 0 ? 'info' : 'check'}
        title={t('transfer.import.imported', { count: report.notes })}
        message={foundNothing ? t('transfer.import.nothing') : facts.join(' ')}
      >
        {!gotNothing && (
          <Button
            label={t('transfer.import.open')}
            onPress={() => {
              only();
              showView('List');
            }}
          />
        )}
        <Button
          kind={gotNothing ? 'main' : 'text'}
          label={t(`transfer.import.${gotNothing ? 'anew' : 'again'}`)}
          onPress={onAgain}
        />
      </StepCard>
      {foundNothing && <OtherApps />}
      {skipped.length > 0 && (
        <SectionTitle
          title={t('transfer.import.skipped', { count: skipped.length })}
        />
      )}
    </View>
  );

  return (
    <LongList
      data={skipped}
      ListHeaderComponent={summary}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={styles.file}>
          <Icon
            size={20}
            name={isHarmless(item) ? 'file' : 'circle-alert'}
            color={isHarmless(item) ? 'muted' : 'danger'}
          />
          <View style={styles.words}>
            <Text selectable variant="label">
              {item.path}
            </Text>
            <Text variant="caption" color="muted">
              {item.detail
                ? explain(item.detail)
                : t(`transfer.skipped.${item.kind}.advice`, SKIP_VALUES)}
            </Text>
          </View>
        </View>
      )}
    />
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    content: { paddingHorizontal: space.md, paddingBottom: space.xl },
    summary: { gap: space.sm },
    file: {
      flexDirection: 'row',
      gap: 12,
      marginBottom: space.xs,
      paddingHorizontal: space.md,
      paddingVertical: 12,
      borderRadius: radius.input,
      backgroundColor: colors.card,
    },
    words: { flex: 1, alignItems: 'flex-start', gap: 2 },
  });
