import type { Token } from 'marked';
import { Fragment } from 'react';
import { StyleSheet, Text as Span } from 'react-native';
import type { MarkdownToken } from '../../notes/markdownTokens';
import { useStyles, type Look } from '../../theme/look';
import { scalable } from '../../theme/scalable';
import { fonts } from '../../theme/tokens';

export type Follow = (link: { note: string } | { url: string }) => void;

interface Props {
  tokens: Token[];
  onFollow?: Follow;
}

/** The words of one block. A picture is never fetched: only its description shows. HTML shows as text. */
export default function Inline({ tokens, onFollow }: Props) {
  const styles = useStyles(styleSheet);
  const link = (to: Parameters<Follow>[0]) => ({
    style: styles.link,
    ...(onFollow && {
      role: 'link' as const,
      onPress: () => onFollow(to),
      onKeyDown: ({ key }: { key: string }) => key === 'Enter' && onFollow(to),
    }),
  });

  function draw(token: MarkdownToken) {
    const inner = 'tokens' in token && token.tokens && (
      <Inline tokens={token.tokens} onFollow={onFollow} />
    );
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
      case 'highlight':
        return <Span style={styles[token.type]}>{inner}</Span>;
      case 'codespan':
      case 'math':
        return <Span style={styles.code}>{token.text}</Span>;
      case 'wikiLink':
        return (
          <Span {...link({ note: token.link.target })}>
            {token.link.label ?? token.link.target}
          </Span>
        );
      case 'link':
        return /^(https?|mailto):/i.test(token.href) ? (
          <Span {...link({ url: token.href })}>{inner}</Span>
        ) : (
          inner
        );
      case 'br':
        return '\n';
      case 'checkbox':
        return null;
      default:
        return inner || ('text' in token ? token.text : token.raw);
    }
  }

  return tokens.map((token, index) => (
    <Fragment key={index}>{draw(token as MarkdownToken)}</Fragment>
  ));
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    strong: { fontWeight: '700' },
    em: { fontStyle: 'italic' },
    del: { textDecorationLine: 'line-through' },
    highlight: {
      backgroundColor: colors.warningFill,
      color: colors.onWarningFill,
    },
    code: scalable({
      fontFamily: fonts.mono,
      fontSize: 13,
      backgroundColor: colors.hover,
    }),
    link: { color: colors.accent, textDecorationLine: 'underline' },
  });
