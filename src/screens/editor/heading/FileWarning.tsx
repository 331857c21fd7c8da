import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import type { Note } from '../../../store/types';
import { parsedOf } from '../parsed';
import HeaderSheet from '../properties/HeaderSheet';
import { useNoteSheet } from '../useNoteSheet';

interface Props {
  note: Note;
  readOnly: boolean;
}

/** A header that needs mending, or the reason that the file cannot be edited. */
export default function FileWarning({ note, readOnly }: Props) {
  const { t } = useTranslation();
  const showSheet = useNoteSheet();
  const { warning } = parsedOf(note);
  if (!warning) return null;
  const message = t(warning.reason, { replace: warning.values });
  return readOnly ? (
    <Banner icon="lock" message={message} />
  ) : (
    <Banner
      kind="warning"
      message={message}
      action={{
        label: t('editor.header.mend'),
        onPress: () => showSheet(HeaderSheet),
      }}
    />
  );
}
