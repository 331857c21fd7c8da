import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/Field';
import Pending from '../../components/Pending';
import Progress from '../../components/Progress';
import Screen from '../../components/Screen';
import Segmented from '../../components/Segmented';
import type { RouteProps } from '../../navigation/routes';
import { useSize } from '../../theme/size';
import { space, TOUCH } from '../../theme/tokens';
import MatchList from './MatchList';
import { useChoices } from './useChoices';
import { useReplaceAll } from './useReplaceAll';
import { useSurvey } from './useSurvey';

const LONGEST_QUERY = 1000;

const literally = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

export default function ReplaceScreen({ route }: RouteProps<'Replace'>) {
  const { t } = useTranslation();
  const openId = route.params?.noteId;
  const desktop = useSize() === 'desktop';
  const second = useRef<TextInput>(null);
  const main = useRef<View>(null);
  const [query, setQuery] = useState('');
  const [replacement, setReplacement] = useState('');
  const [matchCase, setMatchCase] = useState(false);
  const [widenedFrom, setWidenedFrom] = useState<string>();
  const noteId = widenedFrom === openId ? undefined : openId;
  const scope = noteId ? 'note' : 'workspace';
  const found = useSurvey({ query, matchCase, noteId });
  const survey = query ? found.survey : undefined;
  const choices = useChoices(survey);
  const { running, outcome, start, undo, dismiss } = useReplaceAll();

  function results() {
    if (!query) {
      return (
        <EmptyState
          icon="replace-all"
          title={t(`tools.replace.start.${scope}`)}
          message={t('tools.replace.start.message')}
        />
      );
    }
    if (found.error) return <Pending query={found} />;
    if (survey?.notes.length) {
      return (
        <MatchList
          survey={survey}
          replacement={replacement}
          choices={choices}
        />
      );
    }
    return (
      found.current && (
        <EmptyState
          icon={outcome ? 'check-check' : 'search-x'}
          title={t('tools.replace.nothing.title')}
          message={t(`tools.replace.nothing.${scope}`, { query })}
        >
          {noteId && (
            <Button
              kind="tonal"
              label={t('tools.replace.nothing.widen')}
              onPress={() => setWidenedFrom(openId)}
            />
          )}
          {matchCase && (
            <Button
              kind="text"
              label={t('tools.replace.nothing.anyCase')}
              onPress={() => setMatchCase(false)}
            />
          )}
        </EmptyState>
      )
    );
  }

  const action =
    query && !found.current && !found.error && found.share > 0 ? (
      <Progress
        label={t('tools.replace.searching')}
        value={found.share}
        onCancel={() => setQuery('')}
      />
    ) : (
      <Button
        icon="replace-all"
        ref={main}
        aria-label={t('tools.replace.all')}
        label={
          choices.count
            ? t('tools.replace.allCounted', { count: choices.count })
            : t('tools.replace.all')
        }
        busy={running}
        disabled={!found.settled || choices.count === 0}
        onPress={() =>
          survey && void start(survey.search, replacement, choices)
        }
      />
    );

  return (
    <Screen
      scroll={false}
      title={t('tools.replace.title')}
      footer={<View style={styles.action}>{action}</View>}
    >
      <View style={styles.form}>
        <View style={styles.line}>
          <View style={styles.field}>
            <Field
              autoFocus
              {...literally}
              label={t('tools.replace.find')}
              value={query}
              maxLength={LONGEST_QUERY}
              onChangeText={setQuery}
              enterKeyHint="next"
              blurOnSubmit={false}
              onSubmitEditing={() => second.current?.focus()}
            />
          </View>
          <View style={styles.field}>
            <Field
              {...literally}
              label={t('tools.replace.with')}
              value={replacement}
              onChangeText={setReplacement}
              ref={second}
              blurOnSubmit={!desktop}
              onSubmitEditing={() => desktop && main.current?.focus()}
            />
          </View>
          <View style={[styles.line, styles.options]}>
            {openId && (
              <Segmented
                label={t('tools.replace.scope')}
                options={(['note', 'workspace'] as const).map(value => ({
                  value,
                  label: t(`tools.replace.${value}`),
                }))}
                value={scope}
                style={styles.scope}
                onChange={next =>
                  setWidenedFrom(next === 'note' ? undefined : openId)
                }
              />
            )}
            <Chip
              icon="case-sensitive"
              label={t('tools.replace.matchCase')}
              selected={matchCase}
              onPress={() => setMatchCase(!matchCase)}
            />
          </View>
        </View>
        {outcome && !running && (
          <Banner
            kind="success"
            message={t('tools.replace.replaced', {
              matches: t('tools.replace.matches', { count: outcome.matches }),
              notes: t('common.notes', { count: outcome.notes }),
            })}
            action={{ label: t('common.undo'), onPress: () => void undo() }}
            onDismiss={dismiss}
          />
        )}
      </View>
      {results()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.sm, paddingHorizontal: space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: 10,
  },
  options: {
    flexShrink: 1,
    alignItems: 'center',
    rowGap: 10,
    minWidth: 140,
    paddingVertical: space.sm,
  },
  field: { flexGrow: 1, flexBasis: 130 },
  scope: { maxWidth: '100%' },
  action: { justifyContent: 'center', minHeight: TOUCH },
});
