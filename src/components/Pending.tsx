import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { explain } from '../locales/explain';
import { useLook } from '../theme/look';
import Button from './Button';
import EmptyState from './EmptyState';

/** A wait shorter than this shows no spinner, which would only flicker. */
const QUIET_MS = 200;

interface Props {
  query?: { error: unknown; refetch: () => unknown };
}

/** What stands in place of data that is not here: a spinner, or the query's failure with a way to try again. */
export default function Pending({ query }: Props) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), QUIET_MS);
    return () => clearTimeout(timer);
  }, []);

  if (query?.error) {
    return (
      <EmptyState
        failure
        icon="circle-alert"
        title={t('common.loadFailed')}
        message={explain(query.error)}
      >
        <Button
          kind="tonal"
          label={t('common.retry')}
          onPress={() => query.refetch()}
        />
      </EmptyState>
    );
  }
  return (
    <View style={styles.wait}>
      {slow && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.accent}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wait: { flexGrow: 1, justifyContent: 'center', minHeight: 96 },
});
