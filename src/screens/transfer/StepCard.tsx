import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import type { Glyph } from '../../theme/glyphs';
import { type Look, useStyles } from '../../theme/look';
import { radius, space } from '../../theme/tokens';

interface Props {
  icon: Glyph;
  title: string;
  message?: string;
  /** Draws it as a place to drop files, lit while some are held over it. */
  drop?: 'ready' | 'over';
  children: ReactNode;
}

export default function StepCard({
  icon,
  title,
  message,
  drop,
  children,
}: Props) {
  const styles = useStyles(styleSheet);
  return (
    <View
      style={[
        styles.card,
        drop && styles.ready,
        drop === 'over' && styles.over,
      ]}
    >
      <View style={styles.badge}>
        <Icon name={icon} size={28} color="onTonal" />
      </View>
      <Text
        role="heading"
        aria-level={2}
        aria-live="polite"
        variant="heading"
        style={styles.line}
      >
        {title}
      </Text>
      {message ? (
        <Text color="muted" style={styles.line}>
          {message}
        </Text>
      ) : null}
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    card: {
      alignItems: 'center',
      gap: space.sm,
      padding: space.lg,
      borderRadius: radius.card,
      borderWidth: 2,
      borderColor: colors.card,
      backgroundColor: colors.card,
    },
    ready: {
      paddingVertical: 48,
      borderStyle: 'dashed',
      borderColor: colors.line,
    },
    over: { borderColor: colors.accent, backgroundColor: colors.raised },
    badge: {
      padding: 18,
      marginBottom: space.sm,
      borderRadius: radius.card,
      backgroundColor: colors.tonal,
    },
    line: { maxWidth: 420, textAlign: 'center' },
    controls: {
      width: '100%',
      maxWidth: 340,
      gap: space.sm,
      marginTop: space.md,
    },
  });
