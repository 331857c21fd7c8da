import { memo } from 'react';
import { View } from 'react-native';
import { useEditorSession } from '../../context/OpenNoteContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useObserved } from '../../hooks/useObserved';
import type { NoteFormat } from '../../notes/types';
import { useLook } from '../../theme/look';
import { space } from '../../theme/tokens';
import NoteChips from './NoteChips';
import Toolbar from './toolbar/Toolbar';
import type { PaneLayout } from './usePaneLayout';

interface Props {
  noteId: string;
  format: NoteFormat;
  readOnly: boolean;
  layout: PaneLayout;
}

function NoteFooter({ noteId, format, readOnly, layout }: Props) {
  const { colors } = useLook();
  const inset = useBottomInset();
  const typing = useObserved(useEditorSession().focused);
  const { phone, cramped, low, width, sideWidth, mode } = layout;
  const writing = !readOnly && mode !== 'read';

  return (
    <>
      {!sideWidth && !low && !(typing && cramped) && (
        <NoteChips noteId={noteId} width={width} />
      )}
      {writing && <Toolbar format={format} phone={phone} />}
      <View
        style={{
          height: (phone ? inset : 0) + (writing ? 0 : space.xs),
          backgroundColor: writing ? colors.card : undefined,
        }}
      />
    </>
  );
}

export default memo(NoteFooter);
