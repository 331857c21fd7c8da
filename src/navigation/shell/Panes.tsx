import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import CrashGuard from '../../components/CrashGuard';
import EmptyState from '../../components/EmptyState';
import { useBottomInset } from '../../hooks/useBottomInset';
import EditorPane from '../../screens/editor/EditorPane';
import ListPane from '../../screens/library/ListPane';
import { useStyles, type Look } from '../../theme/look';
import { useSize, useStretch } from '../../theme/size';
import { PANE_GAP, radius, space } from '../../theme/tokens';
import type { Routes } from '../routes';
import EdgeSwipe from './EdgeSwipe';
import PaneTitle from './PaneTitle';
import Warm from './Warm';

interface Props {
  note: Routes['Note'] | null;
  /** The List view or a note is on top of the stack. */
  listed: boolean;
}

/** Lies over the stack. The editor keeps one place in this tree at every size, so nothing ever mounts it again. */
export default function Panes({ note, listed }: Props) {
  const { t } = useTranslation();
  const styles = useStyles(styleSheet);
  const bottom = useBottomInset();
  const wide = useSize() !== 'phone';
  const stretch = useStretch();
  const listWidth = {
    width: '28%',
    minWidth: 290 * stretch,
    maxWidth: 360 * stretch,
  } as const;
  const [listSeen, setListSeen] = useState(listed);
  if (listed && !listSeen) setListSeen(true);

  return (
    <View style={[styles.panes, wide && styles.spaced]}>
      {listed && <PaneTitle noteId={note?.id} />}
      {wide && (
        <Warm shown={listed} style={listWidth}>
          {listSeen && <ListPane openId={note?.id} />}
        </Warm>
      )}
      <View
        style={[
          styles.editor,
          wide && { marginBottom: Math.max(bottom, space.md) },
        ]}
      >
        {wide && listed && !note && (
          <View style={styles.blank}>
            <EmptyState
              icon="waypoints"
              title={t('library.nothingOpen.title')}
              message={t('library.nothingOpen.message')}
            />
          </View>
        )}
        <Warm shown={note !== null} style={styles.sheet}>
          <CrashGuard>
            <EditorPane
              noteId={note?.id ?? null}
              place={note?.place}
              visible={note !== null}
            />
          </CrashGuard>
          {!wide && Platform.OS === 'ios' && <EdgeSwipe />}
        </Warm>
      </View>
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    panes: {
      position: 'absolute',
      inset: 0,
      flexDirection: 'row',
      pointerEvents: 'box-none',
    },
    spaced: { gap: PANE_GAP, paddingTop: space.md, paddingEnd: space.md },
    editor: { flex: 1, pointerEvents: 'box-none' },
    sheet: { position: 'absolute', inset: 0, backgroundColor: colors.page },
    blank: { flex: 1, borderRadius: radius.card, backgroundColor: colors.card },
  });
