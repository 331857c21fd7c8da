import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import SectionTitle from '../../../components/SectionTitle';
import { space } from '../../../theme/tokens';

interface Props {
  title: string;
  count?: number;
  onMore?: (() => void) | false;
  children: ReactNode;
}

export default function LinkGroup({ title, count, onMore, children }: Props) {
  const { t } = useTranslation();
  return (
    <View role="region" aria-label={title}>
      <SectionTitle
        title={count ? t('editor.links.counted', { title, count }) : title}
      />
      <View style={styles.cards}>
        {children}
        {onMore && (
          <Button
            compact
            kind="text"
            label={t('editor.links.more')}
            onPress={onMore}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.sm } });
