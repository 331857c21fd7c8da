import { spellDay } from '../../src/screens/calendar/months';

test('the Calendar names its own month on an iPhone that counts in Persian ones', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(
    (locale, options) =>
      new DateTimeFormat(typeof locale === 'string' ? locale : 'fa-IR', {
        ...options,
        calendar: undefined,
      }),
  );
  expect(spellDay('2027-01-08', { month: 'long' })).toBe('ژانویه');
});
