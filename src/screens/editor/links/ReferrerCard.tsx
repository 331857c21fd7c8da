import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Marked from '../../../components/Marked';
import Tap from '../../../components/Tap';
import Text from '../../../components/Text';
import { showNote } from '../../../navigation/go';
import type { Referrer } from '../../../store/backlinks';
import { useLook } from '../../../theme/look';

const MOST_QUOTES = 3;

interface Props {
  referrer: Referrer;
  ground: 'card' | 'page';
  /** A button beside the title. */
  action?: ReactNode;
}

/** A note that links to the open one or names it, with the sentences in which it does. It opens at the first. */
export default function ReferrerCard({ referrer, ground, action }: Props) {
  const { colors } = useLook();
  const { note, quotes } = referrer;
  const first = quotes.find(quote => !quote.at.inHeader)?.at;
  const sentences = quotes.filter(
    (quote, index) => quote.text !== quotes[index - 1]?.text,
  );
  return (
    <View>
      <Tap
        onPress={() =>
          showNote(note.id, first && { from: first.from, to: first.to })
        }
        style={[styles.card, { backgroundColor: colors[ground] }]}
      >
        <Text
          variant="button"
          numberOfLines={2}
          style={action ? styles.besideAction : null}
        >
          {note.title}
        </Text>
        {sentences.slice(0, MOST_QUOTES).map((quote, index) => (
          <Marked
            key={index}
            variant="small"
            color="muted"
            text={quote.text}
            ranges={[quote]}
          />
        ))}
      </Tap>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 3,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: 16,
  },
  besideAction: { marginEnd: 48 },
  action: { position: 'absolute', top: 4, end: 2 },
});
