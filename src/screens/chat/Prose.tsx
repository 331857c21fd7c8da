import type { Token } from 'marked';
import { Fragment, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { lexMarkdown, type MarkdownToken } from '../../notes/markdownTokens';
import { useStyles, type Look } from '../../theme/look';
import { radius, space, type TextVariant } from '../../theme/tokens';
import Inline, { type Follow } from './Inline';

interface Props {
  markdown: string;
  onFollow?: Follow;
}

/** Text that nests too deeply to be read as Markdown shows as it is. */
function tokensOf(markdown: string): Token[] {
  try {
    return lexMarkdown(markdown);
  } catch {
    return [{ type: 'text', raw: markdown, text: markdown }];
  }
}

/** A model's Markdown, drawn with the app's own text. */
export default function Prose({ markdown, onFollow }: Props) {
  const styles = useStyles(styleSheet);
  const tokens = useMemo(() => tokensOf(markdown), [markdown]);

  const words = (inline: Token[], variant?: TextVariant) => (
    <Text selectable variant={variant}>
      <Inline tokens={inline} onFollow={onFollow} />
    </Text>
  );
  const blocks = (list: Token[]) =>
    list.map((token, index) => (
      <Fragment key={index}>{block(token as MarkdownToken)}</Fragment>
    ));

  function block(token: MarkdownToken): ReactNode {
    switch (token.type) {
      case 'space':
      case 'def':
      case 'checkbox':
        return null;
      case 'hr':
        return <View style={styles.rule} />;
      case 'heading':
        return words(token.tokens, 'subheading');
      case 'code':
      case 'mathBlock':
        return (
          <Text selectable variant="code" style={styles.code}>
            {token.text}
          </Text>
        );
      case 'blockquote':
        return (
          <View style={[styles.stack, styles.quote]}>
            {blocks(token.tokens)}
          </View>
        );
      case 'list':
        return token.items.map((item, index) => (
          <View key={index} style={styles.line}>
            {item.task ? (
              <Icon
                name={item.checked ? 'square-check' : 'square'}
                size={20}
                color="muted"
              />
            ) : (
              <Text color="muted">
                {token.ordered ? `${Number(token.start) + index}.` : '•'}
              </Text>
            )}
            <View style={[styles.stack, styles.cell]}>
              {blocks(item.tokens)}
            </View>
          </View>
        ));
      case 'table':
        return [token.header, ...token.rows].map((cells, row) => (
          <View key={row} style={[styles.line, styles.rule]}>
            {cells.map((cell, column) => (
              <View key={column} style={styles.cell}>
                {words(cell.tokens, row === 0 ? 'section' : 'small')}
              </View>
            ))}
          </View>
        ));
      default:
        return words([token]);
    }
  }

  return <View style={styles.stack}>{blocks(tokens)}</View>;
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    stack: { gap: space.sm },
    line: { flexDirection: 'row', gap: space.sm },
    cell: { flex: 1 },
    rule: { paddingBottom: 6, borderBottomWidth: 1, borderColor: colors.line },
    quote: { paddingStart: 12, borderStartWidth: 3, borderColor: colors.line },
    code: {
      padding: 12,
      borderRadius: radius.input,
      backgroundColor: colors.hover,
    },
  });
