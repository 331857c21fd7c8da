import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { space } from '../../theme/tokens';
import { dayAfter, isSameMonth, spellDay } from './months';

interface Props {
  day: string;
  /** Gets the month's first day. */
  onPick: (day: string) => void;
  onClose: () => void;
}

export default function MonthPicker({ day, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const [newYear, setNewYear] = useState(`${day.slice(0, 4)}-01-01`);
  const turn = (years: number) => setNewYear(dayAfter(newYear, { years }));
  return (
    <Sheet
      visible
      width={400}
      title={t('views.calendar.choose')}
      onClose={onClose}
    >
      <View style={styles.year}>
        <IconButton
          icon="chevron-left"
          label={t('views.calendar.previousYear')}
          onPress={() => turn(-1)}
        />
        <Text aria-live="polite" variant="subheading">
          {spellDay(newYear, { year: 'numeric' })}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('views.calendar.nextYear')}
          onPress={() => turn(1)}
        />
      </View>
      <View style={styles.months}>
        {Array.from({ length: 12 }, (_, months) =>
          dayAfter(newYear, { months }),
        ).map(first => (
          <Button
            key={first}
            kind={isSameMonth(first, day) ? 'main' : 'quiet'}
            label={spellDay(first, { month: 'short' })}
            style={styles.month}
            onPress={() => {
              onClose();
              onPick(first);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  year: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  month: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: space.sm },
});
