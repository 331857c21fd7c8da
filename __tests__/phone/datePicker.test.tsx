import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DatePicker from '../../src/platform/native/DatePicker';

const lateOnTheNinth = new Date(2027, 0, 9, 23, 59);

function pressed(day: string | null) {
  const onChange = jest.fn();
  const look = { font: { color: 'black' }, accent: 'blue', dark: false };
  render(
    <DatePicker
      day={day}
      label="Date"
      caption="A day"
      {...look}
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByLabelText('Date'));
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

test('iOS unfolds its calendar, and a pick is the day on the device', () => {
  const onChange = pressed('2027-01-08');
  const calendar = screen.UNSAFE_getByType(DateTimePicker);
  expect(calendar.props.value).toEqual(new Date(2027, 0, 8, 12));
  fireEvent(calendar.children[0] as typeof calendar, 'change', {
    nativeEvent: { timestamp: lateOnTheNinth.getTime() },
  });
  expect(onChange.mock.calls).toEqual([['2027-01-09']]);
});

test('Android opens its dialog, and changes nothing until a day is picked', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const onChange = pressed(null);
  expect(onChange).not.toHaveBeenCalled();
  const nativeEvent = { timestamp: lateOnTheNinth.getTime(), utcOffset: 0 };
  open.mock.calls[0][0].onValueChange?.({ nativeEvent }, lateOnTheNinth);
  expect(onChange.mock.calls).toEqual([['2027-01-09']]);
});
