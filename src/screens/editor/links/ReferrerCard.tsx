import Marked from '../../../components/Marked';
import { showNote } from '../../../navigation/go';
import type { Referrer } from '../../../store/backlinks';
import LinkCard, { type LinkCardProps } from './LinkCard';

const MOST_QUOTES = 3;

interface Props extends Pick<LinkCardProps, 'ground' | 'action'> {
  referrer: Referrer;
}

/** A note that links to the open one or names it, with the sentences in which it does. It opens at the first. */
export default function ReferrerCard({ referrer, ...card }: Props) {
  const { note, quotes } = referrer;
  const first = quotes.find(quote => !quote.at.inHeader)?.at;
  const sentences = quotes.filter(
    (quote, index) => quote.text !== quotes[index - 1]?.text,
  );
  return (
    <LinkCard
      {...card}
      title={note.title}
      onPress={() =>
        showNote(note.id, first && { from: first.from, to: first.to })
      }
    >
      {sentences.slice(0, MOST_QUOTES).map((quote, index) => (
        <Marked
          key={index}
          variant="small"
          color="muted"
          text={quote.text}
          ranges={[quote]}
        />
      ))}
    </LinkCard>
  );
}
