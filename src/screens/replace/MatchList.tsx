import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import CardSlice from '../../components/CardSlice';
import LongList from '../../components/LongList';
import Pending from '../../components/Pending';
import TagChip from '../../components/TagChip';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import Tick from '../../components/Tick';
import { useAction } from '../../hooks/useAction';
import { showNote } from '../../navigation/go';
import { replaceOne, type Survey } from '../../store/replace';
import { useStyles, type Look } from '../../theme/look';
import { useCramped } from '../../theme/size';
import { radius, space } from '../../theme/tokens';
import MatchLine from './MatchLine';
import Tally from './Tally';
import type { Choices } from './useChoices';
import { useMatchRows, type MatchRow } from './useMatchRows';

interface Props {
  survey: Survey;
  replacement: string;
  choices: Choices;
}

const keyOf = (row: MatchRow) =>
  `${row.note.id} ${row.kind} ${'match' in row ? row.match.nth : ''}`;

export default function MatchList({ survey, replacement, choices }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const act = useAction();
  const cramped = useCramped();
  const { query, loadMore, showMore } = useMatchRows(survey);
  if (!query.data) return <Pending query={query} />;
  const { rows, search } = query.data;

  function draw(row: MatchRow) {
    const { note } = row;
    const included = choices.includes(note);
    const count = note.inText + note.inLinks;
    switch (row.kind) {
      case 'title':
        return (
          <Tick
            label={t('tools.replace.include', { title: note.title })}
            checked={included}
            onChange={() => choices.toggleNote(note)}
            style={styles.fill}
          >
            <Text variant="subheading" numberOfLines={2} style={styles.fill}>
              {note.title}
            </Text>
            <TagChip
              name={
                cramped
                  ? count.toLocaleString()
                  : t('tools.replace.matches', { count })
              }
            />
          </Tick>
        );
      case 'match': {
        const { from, to, inHeader, line } = row.match;
        return (
          <View style={[styles.fill, !cramped && styles.beside]}>
            <Tap
              tooltip={t('tools.replace.open', { title: note.title })}
              onPress={() =>
                showNote(note.id, inHeader ? undefined : { from, to })
              }
              style={styles.match}
            >
              <MatchLine
                line={line}
                replacement={included ? replacement : ''}
              />
            </Tap>
            <Button
              compact
              kind="text"
              label={t('tools.replace.one')}
              accessibilityHint={line.text}
              onPress={() =>
                void act(
                  ws => replaceOne(ws, search, replacement, note.id, row.match),
                  t('tools.replace.replacedOne'),
                )
              }
            />
          </View>
        );
      }
      case 'links':
        return (
          <Text variant="tiny" color="muted" style={styles.apart}>
            {t('tools.replace.inLinks')}
          </Text>
        );
      case 'link': {
        const { line, nth } = row.match;
        const ticked = included && choices.isTicked(note, nth);
        return (
          <Tick
            label={t('tools.replace.tick', { line: line.text })}
            checked={ticked}
            disabled={!included}
            onChange={() => choices.toggleLink(note, nth)}
            style={styles.fill}
          >
            <MatchLine line={line} replacement={ticked ? replacement : ''} />
          </Tick>
        );
      }
      case 'end':
        return (
          row.unshown > 0 && (
            <Button
              compact
              kind="text"
              label={t('tools.replace.more', { count: row.unshown })}
              onPress={() => showMore(note)}
            />
          )
        );
    }
  }

  return (
    <LongList
      key={JSON.stringify(search)}
      data={rows}
      keyExtractor={keyOf}
      getItemType={row => row.kind}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      ListHeaderComponent={<Tally survey={survey} choices={choices} />}
      renderItem={({ item }) => (
        <CardSlice first={item.kind === 'title'} last={item.kind === 'end'}>
          {draw(item)}
        </CardSlice>
      )}
    />
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    fill: { flex: 1 },
    beside: { flexDirection: 'row', alignItems: 'center' },
    match: {
      flexGrow: 1,
      flexShrink: 1,
      justifyContent: 'center',
      minHeight: 44,
      paddingStart: 12,
      borderRadius: radius.input,
    },
    apart: {
      flex: 1,
      marginHorizontal: 12,
      marginTop: space.xs,
      paddingTop: 10,
      borderTopWidth: 1,
      borderColor: colors.line,
    },
  });
