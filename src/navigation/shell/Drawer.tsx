import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Layer from '../../components/overlay/Layer';
import { useStyles, type Look } from '../../theme/look';
import { useStretch } from '../../theme/size';
import { radius } from '../../theme/tokens';

interface Props {
  onClose: () => void;
  children: ReactNode;
}

export default function Drawer({ onClose, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  const width = 320 * useStretch();
  const [translateX] = useState(() => new Animated.Value(still ? 0 : -width));

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: 0,
      duration: 200,
      easing: Easing.out(Easing.poly(3)),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateX]);

  return (
    <Layer label={t('library.drawer')} onClose={onClose}>
      <Animated.View
        style={[
          styles.drawer,
          {
            width,
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            transform: [{ translateX }],
          },
        ]}
      >
        {children}
      </Animated.View>
    </Layer>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    drawer: {
      flex: 1,
      maxWidth: '86%',
      overflow: 'hidden',
      borderTopRightRadius: radius.sheet,
      borderBottomRightRadius: radius.sheet,
      backgroundColor: colors.card,
    },
  });
