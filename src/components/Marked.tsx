import type { ComponentProps } from 'react';
import { StyleSheet, Text as Span } from 'react-native';
import { useStyles, type Look } from '../theme/look';
import Text from './Text';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  /** In order, and not overlapping. */
  ranges: readonly { from: number; to: number }[];
  /** Sets the ranges in bold instead of tinting them. */
  bold?: boolean;
}

/** Text with some of it picked out: a match, or the link in a sentence. */
export default function Marked({ text, ranges, bold, ...rest }: Props) {
  const styles = useStyles(styleSheet);
  return (
    <Text {...rest}>
      {ranges.flatMap(({ from, to }, index) => [
        text.slice(ranges[index - 1]?.to ?? 0, from),
        <Span key={index} style={bold ? styles.bold : styles.tinted}>
          {text.slice(from, to)}
        </Span>,
      ])}
      {text.slice(ranges.at(-1)?.to ?? 0)}
    </Text>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    bold: { fontWeight: '700' },
    tinted: {
      borderRadius: 4,
      backgroundColor: colors.tonal,
      color: colors.onTonal,
    },
  });
