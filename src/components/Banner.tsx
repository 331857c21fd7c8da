import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Glyph } from '../theme/glyphs';
import { useLook } from '../theme/look';
import { useCramped } from '../theme/size';
import { radius, space, TOUCH } from '../theme/tokens';
import Icon from './Icon';
import IconButton from './IconButton';
import Tap from './Tap';
import Text from './Text';

const kinds = {
  info: { fill: 'tonal', ink: 'onTonal', icon: 'info' },
  success: { fill: 'successFill', ink: 'onSuccessFill', icon: 'circle-check' },
  warning: {
    fill: 'warningFill',
    ink: 'onWarningFill',
    icon: 'triangle-alert',
  },
  error: { fill: 'dangerFill', ink: 'onDangerFill', icon: 'circle-alert' },
} as const;

interface Props {
  message: string;
  /** A few words above the message. */
  title?: string;
  kind?: keyof typeof kinds;
  icon?: Glyph;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A notice that stays in the page for as long as it is true. */
export default function Banner({
  message,
  title,
  kind = 'info',
  icon = kinds[kind].icon,
  action,
  onDismiss,
  style,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const { fill, ink } = kinds[kind];
  const cramped = useCramped();
  const button = action && (
    <Tap
      onPress={action.onPress}
      style={[styles.action, cramped ? styles.under : styles.beside]}
    >
      <Text variant="section" color={ink}>
        {action.label}
      </Text>
    </Tap>
  );
  return (
    <View
      role={kind === 'error' || kind === 'warning' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[fill] }, style]}
    >
      <Icon name={icon} size={18} color={ink} />
      <View style={styles.message}>
        {title && (
          <Text variant="small" color={ink} style={styles.title}>
            {title}
          </Text>
        )}
        <Text variant="small" color={ink}>
          {message}
        </Text>
        {cramped && button}
      </View>
      {!cramped && button}
      {onDismiss && (
        <IconButton
          icon="x"
          color={ink}
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH,
    paddingStart: 14,
    paddingEnd: space.xs,
    borderRadius: 14,
  },
  message: { flex: 1, padding: 10 },
  title: { fontWeight: '600' },
  beside: { maxWidth: '40%' },
  under: { alignSelf: 'flex-start', marginStart: -12 },
  action: {
    justifyContent: 'center',
    minHeight: 44,
    paddingHorizontal: 12,
    borderRadius: radius.input,
  },
});
