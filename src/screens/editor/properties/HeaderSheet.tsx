import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import Button from '../../../components/Button';
import Field from '../../../components/Field';
import Sheet from '../../../components/Sheet';
import { useOverlay } from '../../../context/OverlayContext';
import { mergeText } from '../../../editing/merge';
import { readHeader } from '../../../notes/header/read';
import { headerOf, withHeader } from '../../../notes/parts';
import { scalable } from '../../../theme/scalable';
import { typography } from '../../../theme/tokens';
import { pause } from '../../../utils/pause';
import { useNoteEdit } from '../useNoteEdit';
import type { NoteSheetProps } from '../useNoteSheet';

/** The header's YAML exactly as the file holds it, checked as it is typed. */
export default function HeaderSheet({ note, onClose }: NoteSheetProps) {
  const { t } = useTranslation();
  const { confirm } = useOverlay();
  const edit = useNoteEdit(note.id);
  const [original] = useState(() => headerOf(note) ?? '');
  const [yaml, setYaml] = useState(original);
  const { warning } = useMemo(() => readHeader(yaml), [yaml]);
  const field = useRef<TextInput>(null);

  // The sheet that this one replaces hands the focus back as it closes.
  useEffect(() => void pause().then(() => field.current?.focus()), []);

  async function save() {
    const done =
      yaml === original ||
      (await edit(now =>
        withHeader(now, mergeText(original, yaml, headerOf(now) ?? '')),
      ));
    if (done) onClose();
  }

  async function leave() {
    const sure =
      yaml === original ||
      (await confirm({
        title: t('editor.header.discardTitle'),
        confirm: t('editor.header.discard'),
        danger: true,
      }));
    if (sure) onClose();
  }

  return (
    <Sheet
      visible
      title={t('editor.header.title')}
      width={600}
      onClose={() => void leave()}
      footer={
        <>
          <Button
            kind="quiet"
            label={t('common.cancel')}
            onPress={() => void leave()}
          />
          <Button label={t('common.save')} onPress={() => void save()} />
        </>
      }
    >
      <Field
        ref={field}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        label={t('editor.header.field')}
        hint={t('editor.header.hint')}
        error={warning && t(warning.reason, { replace: warning.values })}
        value={yaml}
        onChangeText={setYaml}
        style={styles.yaml}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  yaml: { ...scalable(typography.code), height: 220 },
});
