import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Banner from '../Banner';
import Progress from '../Progress';
import Row from '../Row';
import Sheet from '../Sheet';
import SwitchRow from '../SwitchRow';
import Text from '../Text';
import { useAdapters } from '../../context/AdaptersContext';
import { usePreference } from '../../hooks/usePreference';
import { explain } from '../../locales/explain';
import { headerOf } from '../../notes/parts';
import { extensionOf } from '../../notes/paths';
import type { Note } from '../../store/types';
import { useStyles, type Look } from '../../theme/look';
import { space, TOUCH } from '../../theme/tokens';
import { spoken } from '../../utils/spoken';
import FormatCard from './FormatCard';
import { useExport } from './useExport';

const FORMATS = ['pdf', 'docx', 'html'] as const;
const ROOM_FOR_CARDS = 350;

interface Props {
  note: Note;
  visible: boolean;
  onClose: () => void;
}

export default function ExportSheet({ note, visible, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const { width, fontScale } = useWindowDimensions();
  const { printer } = useAdapters().sharing;
  const [withProperties, setWithProperties] = usePreference(
    'export.properties',
    true,
  );
  const { status, cancel, exportAs, ...send } = useExport(note.id, onClose);
  const hasHeader = useMemo(() => Boolean(headerOf(note)), [note]);
  const stacked = width / fontScale < ROOM_FOR_CARDS;
  const busy = status.format !== undefined;
  const ways = [
    { title: t('export.shareText'), icon: 'send', run: send.shareText },
    {
      title: t(send.shareText ? 'export.shareFile' : 'export.downloadFile'),
      icon: send.shareText ? 'share' : 'download',
      trailing: extensionOf(note.path),
      run: send.shareFile,
    },
    { title: t('export.copyMarkdown'), icon: 'copy', run: send.copyMarkdown },
    { title: t('export.copyText'), icon: 'type', run: send.copyText },
  ] as const;

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('export.title')}
      width={500}
    >
      {status.failure !== undefined && (
        <Banner kind="error" message={explain(status.failure)} />
      )}
      {status.format && (
        <View style={[styles.inset, styles.progress]}>
          <Progress
            label={t('export.working', {
              format: t(`export.formats.${status.format}.name`),
            })}
            value={status.done ?? 0}
            onCancel={cancel}
          />
        </View>
      )}
      <View style={[styles.formats, !stacked && styles.across]}>
        {FORMATS.map(format => (
          <FormatCard
            key={format}
            format={format}
            wide={stacked}
            disabled={busy}
            onPress={() => void exportAs(format, withProperties)}
          />
        ))}
      </View>
      {printer.opensDialog && (
        <Text variant="caption" color="muted" style={styles.inset}>
          {t('export.printHint')}
        </Text>
      )}
      {hasHeader && !busy && (
        <SwitchRow
          icon="tags"
          title={t('export.withProperties')}
          value={withProperties}
          onChange={setWithProperties}
          style={styles.row}
        />
      )}
      <View style={styles.ways}>
        {ways.map(
          ({ run, ...row }) =>
            run && (
              <Row
                key={row.icon}
                {...row}
                aria-label={spoken(
                  row.title,
                  'trailing' in row && row.trailing,
                )}
                disabled={busy}
                onPress={() => void run()}
                style={styles.row}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    formats: { gap: space.sm },
    across: { flexDirection: 'row' },
    inset: { paddingHorizontal: space.xs },
    progress: { minHeight: TOUCH },
    ways: {
      paddingTop: space.sm,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.line,
    },
    row: { marginHorizontal: -space.sm, paddingHorizontal: 12 },
  });
