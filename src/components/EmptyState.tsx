import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Glyph } from '../theme/glyphs';
import { useStyles, type Look } from '../theme/look';
import { space } from '../theme/tokens';
import Icon from './Icon';
import Text from './Text';

interface Props {
  icon: Glyph;
  title: string;
  /** Says what to do next. */
  message?: string;
  failure?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export default function EmptyState({
  icon,
  title,
  message,
  failure,
  children,
}: Props) {
  const styles = useStyles(styleSheet);
  return (
    <ScrollView
      tabIndex={children ? undefined : 0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      <View style={[styles.badge, failure && styles.failure]}>
        <Icon
          name={icon}
          size={32}
          color={failure ? 'onDangerFill' : 'onTonal'}
        />
      </View>
      <Text role="heading" aria-level={2} variant="heading" style={styles.line}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" style={styles.line}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    state: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      padding: space.lg,
    },
    badge: {
      padding: 22,
      marginBottom: space.sm,
      borderRadius: 26,
      backgroundColor: colors.tonal,
    },
    failure: { backgroundColor: colors.dangerFill },
    line: { maxWidth: 360, textAlign: 'center' },
    actions: { gap: space.sm, marginTop: space.md },
  });
