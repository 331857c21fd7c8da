import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { goBack } from '../navigation/go';
import { space } from '../theme/tokens';
import IconButton from './IconButton';
import TopBar from './TopBar';

interface Props {
  title: string;
  /** Icon buttons in the top bar. */
  actions?: ReactNode;
  /** Stays under the content, above the keyboard. */
  footer?: ReactNode;
  /** Turn it off for a screen that brings its own list. */
  scroll?: boolean;
  children: ReactNode;
}

/** A page of the stack: Back, a title and one centred column. */
export default function Screen({
  title,
  actions,
  footer,
  scroll = true,
  children,
}: Props) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.fill, { paddingBottom }]}>
      <View style={styles.column}>
        <TopBar
          title={title}
          leading={
            <IconButton
              icon="arrow-left"
              label={t('common.back')}
              onPress={goBack}
            />
          }
        >
          {actions}
        </TopBar>
      </View>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.column, styles.footer]}>{footer}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: 760, alignSelf: 'center' },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.md,
    paddingBottom: space.xl,
  },
  footer: { gap: space.sm, padding: space.md },
});
