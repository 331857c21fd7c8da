import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenNote } from '../../context/OpenNoteContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { Spot } from '../../editing/protocol';
import { useStyles, type Look } from '../../theme/look';
import { radius } from '../../theme/tokens';
import Assistant from '../assist/Assistant';
import ChatDock from '../chat/ChatDock';
import NoteMedia from '../media/NoteMedia';
import NoteHeading from './heading/NoteHeading';
import NoteBar from './NoteBar';
import NoteFooter from './NoteFooter';
import NotePage from './NotePage';
import Notices from './Notices';
import SidePane from './SidePane';
import Unopened from './Unopened';
import { useNoteCommands } from './useNoteCommands';
import { usePaneLayout } from './usePaneLayout';

interface Props {
  noteId: string | null;
  place?: Spot;
  visible: boolean;
}

/** The open note. The page inside keeps one place in this tree, so that it is never mounted again. */
export default function EditorPane({ noteId, place, visible }: Props) {
  const styles = useStyles(styleSheet);
  const ws = useWorkspace();
  const { session, note, readOnly } = useOpenNote();
  const { layout, onLayout } = usePaneLayout(note?.format);
  const commands = useNoteCommands(layout);

  useEffect(() => {
    if (!visible || !noteId) void session.close();
    else void session.open(ws, noteId, place);
  }, [session, ws, noteId, place, visible]);

  useEffect(
    () => () => {
      session.pageDied();
      void session.close();
    },
    [session],
  );

  return (
    <View style={styles.pane} onLayout={onLayout}>
      <View
        collapsable={false}
        style={[styles.fill, !layout.phone && styles.card]}
      >
        <NoteBar note={note} layout={layout} commands={commands} />
        <Notices note={note} />
        {note && (
          <NoteHeading
            key={note.id}
            note={note}
            readOnly={readOnly}
            layout={layout}
          />
        )}
        <View style={styles.fill}>
          <NotePage layout={layout} hidden={!note} />
          {!note && <Unopened noteId={noteId} />}
        </View>
        {note && (
          <Assistant
            key={`${note.id} ${note.format}`}
            id={note.id}
            format={note.format}
            readOnly={readOnly}
          />
        )}
        <NoteMedia
          writableId={
            note && !readOnly && layout.mode !== 'read' ? note.id : null
          }
        />
        {note && (
          <NoteFooter
            noteId={note.id}
            format={note.format}
            readOnly={readOnly}
            layout={layout}
          />
        )}
      </View>
      <ChatDock noteId={note?.id} layout={layout}>
        {note && <SidePane key={note.id} note={note} />}
      </ChatDock>
    </View>
  );
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    pane: { flex: 1, flexDirection: 'row' },
    fill: { flex: 1 },
    card: {
      overflow: 'hidden',
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
  });
