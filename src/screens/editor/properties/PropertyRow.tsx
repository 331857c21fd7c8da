import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DateField from '../../../components/DateField';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import SwitchRow from '../../../components/SwitchRow';
import { useOverlay } from '../../../context/OverlayContext';
import { readDay } from '../../../notes/days';
import { removeProperty, setProperty } from '../../../notes/header/edit';
import type { PropertyValue } from '../../../notes/types';
import { useNoteEdit } from '../useNoteEdit';
import { useNoteSheet } from '../useNoteSheet';
import HeaderSheet from './HeaderSheet';
import { fitsOneLine, shownValue, typedValue } from './values';

interface Props {
  noteId: string;
  name: string;
  value: PropertyValue;
}

/** One property, with the control that suits its value. */
export default function PropertyRow({ noteId, name, value }: Props) {
  const { t } = useTranslation();
  const { prompt } = useOverlay();
  const edit = useNoteEdit(noteId);
  const showSheet = useNoteSheet();
  const set = (next: PropertyValue) =>
    void edit(now => setProperty(now, name, next));

  async function change() {
    if (!fitsOneLine(value)) return showSheet(HeaderSheet);
    const typed = await prompt({
      title: name,
      message: Array.isArray(value)
        ? t('editor.properties.listHint')
        : undefined,
      label: t('editor.properties.value'),
      confirm: t('common.save'),
      initial: shownValue(value),
    });
    if (typed !== null) set(typedValue(name, typed, value));
  }

  return (
    <View style={styles.line}>
      <View style={styles.control}>
        {typeof value === 'boolean' ? (
          <SwitchRow fill="page" title={name} value={value} onChange={set} />
        ) : typeof value === 'string' && readDay(value).day === value ? (
          <DateField label={name} day={value} onChange={set} />
        ) : (
          <Row
            fill="page"
            title={name}
            detail={
              shownValue(value).slice(0, 200) || t('editor.properties.blank')
            }
            onPress={() => void change()}
          />
        )}
      </View>
      <IconButton
        icon="trash-2"
        color="muted"
        label={t('common.removeNamed', { name })}
        onPress={() =>
          void edit(
            now => removeProperty(now, name),
            t('editor.properties.removed', { name }),
          )
        }
        style={styles.remove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  control: { flex: 1 },
  remove: { height: 52 },
});
