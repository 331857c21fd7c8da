import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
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

/** Clears the tab bar, or the editor's toolbar. */
const LIFTS = { phone: 108, tablet: 128, desktop: 88 };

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
  const lift = LIFTS[useSize()] + insets.bottom;

  const floating = useObserved(shown.floating);
  const { height } = useWindowDimensions();
  const [floatingTop, setFloatingTop] = useState(Infinity);
  useLayoutEffect(() => {
    if (toast) floating?.measureInWindow((_x, y) => setFloatingTop(y));
  }, [floating, toast]);
  const bottom = Math.max(lift, floating ? height - floatingTop + 12 : 0);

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
      style={[styles.place, high ? { top: insets.top + space.sm } : { bottom }]}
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
    message: { flex: 1, paddingStart: space.md, marginVertical: 14 },
    action: {
      justifyContent: 'center',
      minHeight: TOUCH,
      paddingHorizontal: 12,
      borderRadius: radius.input,
    },
  });
