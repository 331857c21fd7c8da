import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlay } from '../../context/OverlayContext';
import { useObserved } from '../../hooks/useObserved';
import { useStyles, type Look } from '../../theme/look';
import { useSize } from '../../theme/size';
import { radius, space, TOUCH } from '../../theme/tokens';
import IconButton from '../IconButton';
import Tap from '../Tap';
import Text from '../Text';

const BRIEF_MS = 4000;
const LONG_MS = 10_000;

/** Clears the tab bar and the "New note" button, or the editor's toolbar. */
const PHONE_LIFT = 160;

interface Props {
  /** At the top of the window, clear of an open sheet's buttons. */
  high?: boolean;
}

export default function Toast({ high }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const { shown, attempt } = useOverlay();
  const toast = useObserved(shown.toast);
  const insets = useSafeAreaInsets();
  const lift = useSize() === 'phone' ? PHONE_LIFT : 88;

  // One that is being pointed at, or has the focus, stays.
  const [held, setHeld] = useState<typeof toast>(null);
  const hold = () => setHeld(toast);
  const release = () => setHeld(null);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);
  useEffect(() => {
    if (!toast || toast === held) return;
    const timer = setTimeout(
      () => shown.toast.set(null),
      toast.action || toast.failure ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, held, shown]);

  if (!toast) return null;
  const { message, action, failure } = toast;
  return (
    <View
      style={[
        styles.place,
        high
          ? { top: insets.top + space.sm }
          : { bottom: insets.bottom + lift },
      ]}
    >
      <View role={failure ? 'alert' : 'status'} style={styles.toast}>
        <Text
          variant="small"
          color="onInverse"
          numberOfLines={6}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Tap
            id={action.label === t('common.undo') ? 'undo' : undefined}
            onHoverIn={hold}
            onFocus={hold}
            onHoverOut={release}
            onBlur={release}
            style={styles.action}
            onPress={() => {
              shown.toast.set(null);
              attempt(action.run);
            }}
          >
            <Text variant="button" color="inverseAccent">
              {action.label}
            </Text>
          </Tap>
        )}
        <IconButton
          icon="x"
          color="onInverse"
          label={t('common.hideMessage')}
          onPress={() => shown.toast.set(null)}
        />
      </View>
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    place: {
      position: 'absolute',
      left: space.md,
      right: space.md,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      width: '100%',
      maxWidth: 480,
      paddingEnd: space.xs,
      borderRadius: 14,
      backgroundColor: colors.inverse,
      boxShadow: `0 6px 20px ${colors.shadow}`,
    },
    message: { flex: 1, paddingStart: space.md, paddingVertical: 14 },
    action: {
      justifyContent: 'center',
      minHeight: TOUCH,
      paddingHorizontal: 12,
      borderRadius: radius.input,
    },
  });
