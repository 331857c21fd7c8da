import { StyleSheet, Text as Span } from 'react-native';
import Text from '../../components/Text';
import type { Excerpt } from '../../notes/excerpt';
import { useStyles, type Look } from '../../theme/look';

const THIN_SPACE = '\u2009';

interface Props {
  line: Excerpt;
  /** What the match would become. Without it, the match is only marked. */
  replacement: string;
}

export default function MatchLine({
  line: { text, from, to },
  replacement,
}: Props) {
  const styles = useStyles(styleSheet);
  return (
    <Text variant="small" numberOfLines={6} style={styles.line}>
      {text.slice(0, from)}
      <Span style={replacement ? styles.going : styles.found}>
        {text.slice(from, to)}
      </Span>
      {replacement && THIN_SPACE}
      <Span style={styles.coming}>{replacement}</Span>
      {text.slice(to)}
    </Text>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    line: { flexShrink: 1, paddingVertical: 6 },
    found: {
      borderRadius: 4,
      backgroundColor: colors.tonal,
      color: colors.onTonal,
      fontWeight: '600',
    },
    going: {
      borderRadius: 4,
      backgroundColor: colors.dangerFill,
      color: colors.onDangerFill,
      textDecorationLine: 'line-through',
    },
    coming: {
      borderRadius: 4,
      backgroundColor: colors.successFill,
      color: colors.onSuccessFill,
      fontWeight: '600',
    },
  });
