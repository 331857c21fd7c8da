import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Difference } from '../utils/difference';
import { passagesOf, type Piece } from '../utils/diffPassages';
import Button from './Button';
import Icon from './Icon';

interface Props {
  before: string;
  changes: readonly Difference[];
  /** Characters drawn at first, and again for each "Show more". */
  page: number;
  draw: (pieces: Piece[]) => ReactNode;
}

/** The parts of a text around its changes, with an ellipsis for each stretch that is folded away. */
export default function Passages({ before, changes, page, draw }: Props) {
  const { t } = useTranslation();
  const [budget, setBudget] = useState(page);
  const { passages, more } = passagesOf(before, changes, budget);
  return (
    <>
      {passages.map((pieces, place) => (
        <Fragment key={place}>
          {place > 0 && <Icon name="ellipsis" size={18} color="muted" />}
          {draw(pieces)}
        </Fragment>
      ))}
      {more && (
        <Button
          kind="text"
          label={t('history.diff.more')}
          onPress={() => setBudget(budget + page)}
        />
      )}
    </>
  );
}
