import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import WordDiff from '../../components/WordDiff';
import { explain } from '../../locales/explain';
import type { Note } from '../../store/types';
import { changeOf, type Choice } from '../../suggest/choice';
import { wordDifferences } from '../../utils/difference';
import OfferGroup from './OfferGroup';

interface Props {
  note: Note;
  choice: Choice;
}

/** The title and the header as Accept would leave them, or why it would be refused. */
export default function ChangePreview({ note, choice }: Props) {
  const { t } = useTranslation();
  const content = useMemo(() => {
    try {
      const { before, after } = changeOf(note, choice);
      return (
        <WordDiff
          variant="small"
          before={before}
          changes={wordDifferences(before, after)}
        />
      );
    } catch (error) {
      return <Banner kind="warning" message={explain(error)} />;
    }
  }, [note, choice]);
  return <OfferGroup title={t('suggest.change')}>{content}</OfferGroup>;
}
