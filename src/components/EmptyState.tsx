import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Glyph } from '../theme/glyphs';
import { useStyles, type Look } from '../theme/look';
import { useLow, useStretch } from '../theme/size';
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
  const low = useLow();
  const line = { maxWidth: 360 * useStretch(), textAlign: 'center' } as const;
  return (
    <ScrollView
      tabIndex={children ? undefined : 0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      {!low && (
        <View style={[styles.badge, failure && styles.failure]}>
          <Icon
            name={icon}
            size={32}
            color={failure ? 'onDangerFill' : 'onTonal'}
          />
        </View>
      )}
      <Text role="heading" aria-level={2} variant="heading" style={line}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" style={line}>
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
    actions: { gap: space.sm, marginTop: space.md },
  });
