import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import Field from '../../../components/Field';
import IconButton from '../../../components/IconButton';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { removeProperty, setProperty } from '../../../notes/header/edit';
import { propertyOf } from '../../../notes/header/read';
import { useCramped } from '../../../theme/size';
import { space } from '../../../theme/tokens';
import { parsedOf } from '../parsed';
import { useNoteEdit } from '../useNoteEdit';
import { useNoteSheet, type NoteSheetProps } from '../useNoteSheet';
import HeaderSheet from './HeaderSheet';
import NoteDate from './NoteDate';
import PropertyRow from './PropertyRow';
import { typedValue } from './values';

const STATUSES = ['todo', 'doing', 'done'] as const;

export default function PropertiesSheet({ note, onClose }: NoteSheetProps) {
  const { t } = useTranslation();
  const edit = useNoteEdit(note.id);
  const cramped = useCramped();
  const showSheet = useNoteSheet();
  const [typed, setTyped] = useState({ name: '', value: '' });
  const { properties, warning } = parsedOf(note);
  const status = STATUSES.find(
    known => known === propertyOf(properties, 'status'),
  );
  const withOwnControl = status ? /^(?:date|status)$/i : /^date$/i;
  const name = typed.name.trim();
  const taken = propertyOf(properties, name) !== undefined;

  async function add() {
    if (!name || taken) return;
    const value = typedValue(name, typed.value.trim());
    if (await edit(now => setProperty(now, name, value))) {
      setTyped({ name: '', value: '' });
    }
  }

  function finish() {
    void add();
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('editor.properties.title')}
      onClose={finish}
      footer={
        <>
          <Button
            kind="quiet"
            label={t('editor.header.edit')}
            onPress={() => void add().then(() => showSheet(HeaderSheet))}
          />
          <Button label={t('common.done')} onPress={finish} />
        </>
      }
    >
      {warning ? (
        <Banner
          kind="warning"
          message={t(warning.reason, { replace: warning.values })}
        />
      ) : (
        <>
          <NoteDate note={note} />
          <View role="group" aria-label={t('editor.properties.status')}>
            <Text
              aria-hidden
              variant="section"
              color="muted"
              style={styles.label}
            >
              {t('editor.properties.status')}
            </Text>
            <View style={[styles.row, styles.statuses]}>
              {STATUSES.map(value => (
                <Chip
                  key={value}
                  label={t(`editor.properties.statuses.${value}`)}
                  selected={value === status}
                  onPress={() =>
                    void edit(now =>
                      value === status
                        ? removeProperty(now, 'status')
                        : setProperty(now, 'status', value),
                    )
                  }
                />
              ))}
            </View>
          </View>
          {Object.entries(properties)
            .filter(([key]) => !withOwnControl.test(key))
            .map(([key, value]) => (
              <PropertyRow
                key={key}
                noteId={note.id}
                name={key}
                value={value}
              />
            ))}
          <View style={[styles.addition, !cramped && styles.row]}>
            <View style={!cramped && styles.half}>
              <Field
                label={t('editor.properties.name')}
                autoCapitalize="none"
                autoCorrect={false}
                error={taken ? t('editor.properties.taken', { name }) : null}
                value={typed.name}
                onChangeText={text => setTyped({ ...typed, name: text })}
              />
            </View>
            <View style={!cramped && styles.half}>
              <Field
                label={t('editor.properties.value')}
                value={typed.value}
                onChangeText={value => setTyped({ ...typed, value })}
                onSubmitEditing={() => void add()}
              />
            </View>
            <IconButton
              icon="plus"
              fill="tonal"
              color="onTonal"
              label={t('editor.properties.add')}
              disabled={!name || taken}
              onPress={() => void add()}
              style={[styles.add, !cramped && styles.besideFields]}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  label: { marginHorizontal: 2, marginTop: space.sm },
  row: { flexDirection: 'row' },
  addition: { gap: space.sm, marginTop: space.xs },
  statuses: { flexWrap: 'wrap', gap: space.sm, paddingVertical: 6 },
  half: { flex: 1 },
  add: { width: 48, height: 48 },
  besideFields: { marginTop: 26 },
});
