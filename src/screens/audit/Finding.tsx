import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Tap, { type TapProps } from '../../components/Tap';
import Text from '../../components/Text';
import { useStyles, type Look } from '../../theme/look';
import { useStretch } from '../../theme/size';
import { radius, space, TOUCH } from '../../theme/tokens';
import { spoken } from '../../utils/spoken';

interface Props extends Pick<TapProps, 'onPress' | 'onMenu'> {
  title: string;
  detail: string;
  leading: ReactNode;
  /** The buttons that mend it. */
  children: ReactNode;
}

/** With less room than this for the words, the buttons go under them. */
const LEAST_WORDS = 125;

export default function Finding({
  title,
  detail,
  leading,
  children,
  ...tap
}: Props) {
  const styles = useStyles(styleSheet);
  const minWidth = LEAST_WORDS * useStretch();
  return (
    <View style={styles.card}>
      {leading}
      <Tap
        {...tap}
        testID="finding"
        aria-label={spoken(title, detail)}
        style={[styles.words, { minWidth }]}
      >
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color="muted" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </Tap>
      <View style={styles.mends}>{children}</View>
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      marginHorizontal: space.md,
      marginBottom: space.sm,
      padding: 6,
      paddingEnd: 14,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    mends: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: TOUCH,
      marginStart: 'auto',
    },
    words: {
      flex: 1,
      justifyContent: 'center',
      minHeight: 60,
      marginEnd: space.xs,
      padding: 6,
      borderRadius: radius.input,
    },
  });
