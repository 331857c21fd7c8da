import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import type { DatePickerProps } from '../ports/datePicker';

export default function DatePicker({
  day,
  label,
  caption,
  font,
  accent,
  dark,
  onChange,
}: DatePickerProps) {
  const [expanded, setExpanded] = useState(false);
  // Noon exists on every day, which midnight does not where the clocks change then.
  const value = moment(day ?? undefined)
    .startOf('day')
    .hour(12)
    .toDate();
  const choose = (date: Date) =>
    onChange(moment(date).format(moment.HTML5_FMT.DATE));

  function open() {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        value,
        onValueChange: (_event, date) => choose(date),
      });
      return;
    }
    // iOS shows today as chosen and reports no tap on the chosen day, so today is where an empty field starts.
    if (!day) choose(value);
    setExpanded(!day || !expanded);
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={caption}
        onPress={open}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Text style={font}>{caption}</Text>
      </Pressable>
      {expanded && day !== null && (
        <DateTimePicker
          value={value}
          display="inline"
          accentColor={accent}
          themeVariant={dark ? 'dark' : 'light'}
          onValueChange={(_event, date) => choose(date)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 48, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
