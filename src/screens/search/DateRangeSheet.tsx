import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DateField from '../../components/DateField';
import Sheet from '../../components/Sheet';

interface Range {
  from: string | null;
  to: string | null;
}

interface Props {
  initial: Range;
  onPick: (range: Range) => void;
  onClose: () => void;
}

export default function DateRangeSheet({ initial, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const [from, setFrom] = useState(initial.from);
  const [to, setTo] = useState(initial.to);

  function apply() {
    onPick(from && to && from > to ? { from: to, to: from } : { from, to });
    onClose();
  }

  return (
    <Sheet
      visible
      icon="calendar"
      title={t('search.dates.title')}
      width={420}
      onClose={onClose}
      footer={<Button label={t('search.dates.apply')} onPress={apply} />}
    >
      <DateField label={t('search.dates.from')} day={from} onChange={setFrom} />
      <DateField label={t('search.dates.to')} day={to} onChange={setTo} />
    </Sheet>
  );
}
