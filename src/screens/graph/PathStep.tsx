import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Marked from '../../components/Marked';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { linksTo, type NoteGraph } from '../../graph/noteGraph';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { showNote } from '../../navigation/go';
import { quoteLink } from '../../store/graph';
import { type Look, useStyles } from '../../theme/look';
import { radius, space } from '../../theme/tokens';
import DotRow from './guide/DotRow';

interface Props {
  graph: NoteGraph;
  node: number;
  /** Undefined at the end of the path. */
  next: number | undefined;
  tint: number;
}

function Sentence({
  graph,
  node,
  next,
}: {
  graph: NoteGraph;
  node: number;
  next: number;
}) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const onward = linksTo(graph, node, next);
  const source = graph.notes[onward ? node : next];
  const target = graph.notes[onward ? next : node];
  const quote = useStoreQuery(['graph', 'quote', source.id, target.id], ws =>
    quoteLink(ws, source, target),
  ).data;
  return (
    <View style={styles.cord}>
      <Tap
        role="link"
        style={styles.sentence}
        onPress={() =>
          showNote(
            source.id,
            quote && !quote.at.inHeader ? quote.at : undefined,
          )
        }
      >
        {quote && (
          <Marked variant="caption" text={quote.text} ranges={[quote]} />
        )}
        <View style={styles.source}>
          <Icon
            name={onward ? 'arrow-down' : 'arrow-up'}
            size={12}
            color="muted"
          />
          <Text
            variant="tiny"
            color="muted"
            numberOfLines={1}
            style={styles.title}
          >
            {t('graph.path.quoted', { title: source.title })}
          </Text>
        </View>
      </Tap>
    </View>
  );
}

/** A note on a path, and the sentence that links it with the next. */
export default function PathStep({ graph, node, next, tint }: Props) {
  const { id, title } = graph.notes[node];
  return (
    <>
      <DotRow
        strong
        role="link"
        tint={tint}
        title={title}
        onPress={() => showNote(id)}
      />
      {next !== undefined && <Sentence graph={graph} node={node} next={next} />}
    </>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    cord: {
      marginStart: 12,
      paddingStart: 6,
      borderStartWidth: 2,
      borderColor: colors.line,
    },
    sentence: {
      gap: 2,
      paddingHorizontal: space.sm,
      paddingVertical: space.xs,
      borderRadius: radius.tag,
    },
    source: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    title: { flex: 1 },
  });
