import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Tap, { type TapProps } from '../../components/Tap';
import Text from '../../components/Text';
import { useStyles, type Look } from '../../theme/look';
import { radius, space } from '../../theme/tokens';
import { spoken } from '../../utils/spoken';

interface Props extends Pick<TapProps, 'onPress' | 'onMenu'> {
  title: string;
  detail: string;
  leading: ReactNode;
  /** The buttons that mend it. */
  children: ReactNode;
}

export default function Finding({
  title,
  detail,
  leading,
  children,
  ...tap
}: Props) {
  const styles = useStyles(styleSheet);
  return (
    <View style={styles.card}>
      {leading}
      <Tap
        {...tap}
        testID="finding"
        aria-label={spoken(title, detail)}
        style={styles.words}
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
      {children}
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: space.md,
      marginBottom: space.sm,
      padding: 6,
      paddingEnd: 14,
      borderRadius: radius.card,
      backgroundColor: colors.card,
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
