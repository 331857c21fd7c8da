import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as Span, StyleSheet, View } from 'react-native';
import { useStyles, type Look } from '../theme/look';
import { radius, space, type TextVariant } from '../theme/tokens';
import type { Difference } from '../utils/difference';
import Passages from './Passages';
import Text from './Text';

const PAGE = 12_000;

interface Props {
  before: string;
  /** From `wordDifferences(before, after)`. */
  changes: readonly Difference[];
  /** The indexes of the changes that the user has left out. */
  leftOut?: ReadonlySet<number>;
  /** Makes each change a checkbox. */
  onToggle?: (index: number) => void;
  variant?: TextVariant;
  drawUnchanged?: (text: string) => ReactNode;
}

/** A text with what goes struck out and what comes picked out. Long stretches with no change are folded away. */
export default function WordDiff({
  before,
  changes,
  leftOut,
  onToggle,
  variant = 'body',
  drawUnchanged = text => text,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);

  const toggle = (index: number, removed: string, added: string) =>
    onToggle && {
      role: 'checkbox' as const,
      tabIndex: 0,
      'aria-checked': !leftOut?.has(index),
      'aria-label': t(
        `history.diff.${removed ? (added ? 'replace' : 'remove') : 'add'}`,
        { removed, added },
      ),
      onPress: () => onToggle(index),
      onKeyDown: (event: { key: string; preventDefault(): void }) => {
        if (event.key !== ' ') return;
        event.preventDefault();
        onToggle(index);
      },
    };

  return (
    <View style={styles.box}>
      <Passages
        before={before}
        changes={changes}
        page={PAGE}
        draw={pieces =>
          pieces.length > 0 && (
            <Text variant={variant} selectable={!onToggle}>
              {pieces.map((piece, at) => {
                if (typeof piece === 'string')
                  return <Fragment key={at}>{drawUnchanged(piece)}</Fragment>;
                const { index, removed, added } = piece;
                const kept = !leftOut?.has(index);
                return (
                  <Span key={at} {...toggle(index, removed, added)}>
                    {removed !== '' && (
                      <Span style={kept ? styles.removed : styles.spared}>
                        {removed}
                      </Span>
                    )}
                    {removed !== '' && added !== '' && '\u2009'}
                    {added !== '' && (
                      <Span style={kept ? styles.added : styles.declined}>
                        {added}
                      </Span>
                    )}
                  </Span>
                );
              })}
            </Text>
          )
        }
      />
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    box: {
      gap: space.sm,
      padding: 18,
      borderRadius: radius.card,
      backgroundColor: colors.page,
    },
    removed: {
      paddingHorizontal: 2,
      borderRadius: 4,
      backgroundColor: colors.dangerFill,
      color: colors.onDangerFill,
      textDecorationLine: 'line-through',
    },
    added: {
      paddingHorizontal: 2,
      borderRadius: 4,
      backgroundColor: colors.successFill,
      color: colors.onSuccessFill,
      fontWeight: '600',
    },
    spared: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
    declined: { color: colors.muted, textDecorationLine: 'line-through' },
  });
