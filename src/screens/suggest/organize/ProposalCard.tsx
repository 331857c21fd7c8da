import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Tap from '../../../components/Tap';
import Text from '../../../components/Text';
import { useOverlay } from '../../../context/OverlayContext';
import { showNote } from '../../../navigation/go';
import type { Proposal } from '../../../store/suggestQueue';
import { changesNothing, type Choice } from '../../../suggest/choice';
import { useStyles, type Look } from '../../../theme/look';
import { radius, space } from '../../../theme/tokens';
import { toggled } from '../../../utils/toggled';
import OnceButton from '../OnceButton';
import TagToggle from './TagToggle';
import type { Review } from './useReview';

interface Props {
  proposal: Proposal;
  review: Review;
}

function ProposalCard({ proposal, review }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const { menu } = useOverlay();
  const { id, title, snippet, suggestions } = proposal;
  // Held here as well, so that quick taps don't wait for the store.
  const [choice, setChoice] = useRecyclingState(proposal.choice, [id, title]);
  const choose = (next: Choice) => {
    setChoice(next);
    review.change({ ...proposal, choice: next });
  };
  const labelOf = (option: string | null) =>
    option ?? t('suggest.keep', { title });

  return (
    <View role="group" aria-label={title} style={styles.card}>
      <Tap role="link" onPress={() => showNote(id)} style={styles.note}>
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {snippet}
        </Text>
      </Tap>
      {suggestions.titles.length > 0 && (
        <Row
          icon="type"
          fill="raised"
          title={labelOf(choice.title)}
          aria-label={t('suggest.organize.otherTitle', {
            title: labelOf(choice.title),
          })}
          selected={choice.title !== null}
          trailing={
            <Icon
              name="chevron-down"
              size={18}
              color={choice.title ? 'onTonal' : 'muted'}
            />
          }
          style={styles.titleRow}
          onPress={from =>
            menu({
              title: t('suggest.titles'),
              from,
              items: [
                ...suggestions.titles.map(offer => offer.title),
                null,
              ].map(option => ({
                label: labelOf(option),
                checked: option === choice.title,
                run: () => choose({ ...choice, title: option }),
              })),
            })
          }
        />
      )}
      <View style={styles.tags}>
        {suggestions.tags.map(offer => (
          <TagToggle
            key={offer.tag}
            offer={offer}
            checked={choice.tags.includes(offer.tag)}
            onPress={() =>
              choose({ ...choice, tags: toggled(choice.tags, offer.tag) })
            }
          />
        ))}
      </View>
      <View style={styles.buttons}>
        <Button
          compact
          kind="text"
          label={t('common.dismiss')}
          onPress={() => review.dismiss(proposal)}
        />
        <OnceButton
          key={id}
          compact
          kind="tonal"
          icon="check"
          label={t('suggest.accept.nothing')}
          disabled={changesNothing(choice)}
          run={() => review.accept({ ...proposal, choice })}
        />
      </View>
    </View>
  );
}

export default memo(ProposalCard);

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    card: {
      gap: 6,
      marginBottom: 10,
      padding: 12,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    note: {
      gap: 2,
      marginBottom: 2,
      padding: space.xs,
      borderRadius: radius.input,
    },
    titleRow: {
      gap: space.sm,
      paddingHorizontal: 10,
      borderRadius: radius.input,
    },
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      gap: space.xs,
      marginTop: space.xs,
    },
  });
