import { StyleSheet, View, type ViewProps } from 'react-native';
import { type Look, useStyles } from '../../theme/look';
import { radius } from '../../theme/tokens';

/** A card that lies over the map. */
export default function FloatingCard({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[useStyles(styleSheet).card, style]} />;
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    card: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: 440,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.raised,
      backgroundColor: colors.card,
      boxShadow: `0 4px 16px -4px ${colors.shadow}`,
    },
  });
