import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Row from '../../components/Row';
import SectionTitle from '../../components/SectionTitle';
import Segmented from '../../components/Segmented';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { explain } from '../../locales/explain';
import { convertNote } from '../../notes/convert';
import { NOTE_FORMATS } from '../../notes/formats';
import { editNotes } from '../../store/edits';
import type { NoteSheetProps } from './useNoteSheet';

export default function ConvertSheet({ note, onClose }: NoteSheetProps) {
  const { t } = useTranslation();
  const act = useAction();
  const others = NOTE_FORMATS.filter(other => other !== note.format);
  const [format, setFormat] = useState(others[0]);
  const name = t(`common.format.${format}`);
  const { losses, refusal } = useMemo(() => {
    try {
      return { losses: convertNote(note, format).losses };
    } catch (error) {
      return { refusal: explain(error) };
    }
  }, [note, format]);

  function convert() {
    onClose();
    void act(
      ws =>
        editNotes(
          ws,
          [note.id],
          now => ({ format, text: convertNote(now, format).text }),
          {
            snapshot: true,
            rewriteLinks: true,
          },
        ),
      t('editor.convert.done', { format: name }),
    );
  }

  return (
    <Sheet
      visible
      title={t('editor.convert.title')}
      width={460}
      onClose={onClose}
      footer={
        <>
          <Button kind="quiet" label={t('common.cancel')} onPress={onClose} />
          <Button
            label={t('editor.convert.confirm', { format: name })}
            disabled={!losses}
            onPress={convert}
          />
        </>
      }
    >
      <Segmented
        label={t('editor.convert.to')}
        options={others.map(value => ({
          value,
          label: t(`common.format.${value}`),
        }))}
        value={format}
        onChange={setFormat}
      />
      {refusal && <Banner kind="error" message={refusal} />}
      {losses?.length === 0 && (
        <Banner kind="success" message={t('editor.convert.lossless')} />
      )}
      {losses && losses.length > 0 && (
        <View>
          <SectionTitle title={t('editor.convert.losses')} />
          {losses.map(loss => (
            <Row
              key={loss}
              icon="triangle-alert"
              title={t(`notes.loss.${loss}`)}
            />
          ))}
        </View>
      )}
      <Text variant="caption" color="muted">
        {t('editor.convert.snapshot')}
      </Text>
    </Sheet>
  );
}
