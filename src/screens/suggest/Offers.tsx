import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import type { Suggestions } from '../../suggest/appraise';
import type { Choice } from '../../suggest/choice';
import { isUntitled } from '../../suggest/titles/style';
import { toggled } from '../../utils/toggled';
import OfferGroup from './OfferGroup';
import OfferRow from './OfferRow';

interface Props {
  noteTitle: string;
  offers: Suggestions;
  choice: Choice;
  onChoose: (choice: Choice) => void;
  onDismiss: (tag: string) => void;
}

/** The titles and tags to choose from. A note that has a title gets its tags first. */
export default function Offers({
  noteTitle,
  offers,
  choice,
  onChoose,
  onDismiss,
}: Props) {
  const { t } = useTranslation();
  const titles = offers.titles.length > 0 && (
    <OfferGroup key="titles" role="radiogroup" title={t('suggest.titles')}>
      {offers.titles.map(({ title, source }) => (
        <OfferRow
          key={title}
          role="radio"
          title={title}
          source={source}
          checked={choice.title === title}
          onPress={() => onChoose({ ...choice, title })}
        />
      ))}
      <OfferRow
        role="radio"
        title={t('suggest.keep', { title: noteTitle })}
        checked={choice.title === null}
        onPress={() => onChoose({ ...choice, title: null })}
      />
    </OfferGroup>
  );
  const tags = (
    <OfferGroup key="tags" title={t('suggest.tags')}>
      {offers.tags.map(
        ({ tag, reason: { kind, count, other }, source, isNew }) => (
          <OfferRow
            key={tag}
            role="checkbox"
            title={tag}
            detail={t(`suggest.reason.${kind}`, { count, other })}
            source={source}
            isNew={isNew}
            checked={choice.tags.includes(tag)}
            onPress={() =>
              onChoose({ ...choice, tags: toggled(choice.tags, tag) })
            }
            onDismiss={() => onDismiss(tag)}
          />
        ),
      )}
      {offers.tags.length === 0 && (
        <Text variant="small" color="muted">
          {t('suggest.noTags')}
        </Text>
      )}
    </OfferGroup>
  );
  return isUntitled(noteTitle) ? [titles, tags] : [tags, titles];
}
