import moment from 'moment';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import DateField from '../../../components/DateField';
import { spell } from '../../../locales/dates';
import { removeProperty, setProperty } from '../../../notes/header/edit';
import { propertyOf } from '../../../notes/header/read';
import type { Note } from '../../../store/types';
import { parsedOf } from '../parsed';
import { useNoteEdit } from '../useNoteEdit';
import { shownValue } from './values';

/** The header's `date`, which is the note's day in the calendar. */
export default function NoteDate({ note }: { note: Note }) {
  const { t } = useTranslation();
  const edit = useNoteEdit(note.id);
  const { day, ambiguousDays, properties } = parsedOf(note);
  const written = shownValue(propertyOf(properties, 'date') ?? null);
  const writtenTime =
    day && written.startsWith(day) ? written.slice(day.length) : '';

  const setDay = (next: string | null) =>
    void edit(now =>
      next
        ? setProperty(now, 'date', next + writtenTime)
        : removeProperty(now, 'date'),
    );

  return (
    <>
      <DateField
        label={t('editor.properties.date')}
        day={day}
        onChange={setDay}
      />
      {written !== '' && !day && (
        <Banner
          kind="warning"
          message={t(
            `editor.properties.${ambiguousDays ? 'ambiguous' : 'unreadDate'}`,
            { written },
          )}
        />
      )}
      {ambiguousDays && (
        <ChipRow inset={0}>
          {ambiguousDays.map(reading => (
            <Chip
              key={reading}
              icon="calendar"
              label={spell(moment(reading).valueOf(), {
                day: 'numeric',
                month: 'long',
                year: 'numeric',
              })}
              onPress={() => setDay(reading)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
