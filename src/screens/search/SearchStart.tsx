import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { space } from '../../theme/tokens';

interface Props {
  recent: readonly string[];
  /** Puts this text in the search field. */
  onPick: (text: string) => void;
  onForget: () => void;
}

const TIPS = [
  { name: 'phrase', icon: 'quote', start: '"' },
  { name: 'without', icon: 'minus', start: '-' },
  { name: 'tag', icon: 'tag', start: 'tag:' },
  { name: 'folder', icon: 'folder', start: 'folder:' },
] as const;

export default function SearchStart({ recent, onPick, onForget }: Props) {
  const { t } = useTranslation();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {recent.length > 0 && (
        <Section title={t('search.recent')}>
          {recent.map(query => (
            <Row
              key={query}
              icon="history"
              title={query}
              onPress={() => onPick(query)}
            />
          ))}
          <Row icon="x" title={t('search.forget')} onPress={onForget} />
        </Section>
      )}
      <Section title={t('search.tips.title')}>
        {TIPS.map(({ name, icon, start }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`search.tips.${name}.example`)}
            detail={t(`search.tips.${name}.meaning`)}
            onPress={() => onPick(start)}
          />
        ))}
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.xl,
  },
});
