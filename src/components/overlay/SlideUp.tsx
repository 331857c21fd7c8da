import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useStyles, type Look } from '../../theme/look';
import { radius } from '../../theme/tokens';

/** The handle, and a strip of the screen behind. */
const HEADROOM = 64;

/** A browser scrolls a box that merely hides its overflow, to show a field that gets the focus as the sheet slides in. */
const inBrowser = Platform.OS === 'web';
const clipped = (inBrowser && { overflow: 'clip' }) as object;

const motion = { duration: 220 };

interface Props {
  tall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet as high as its content. Only its handle drags it, so any list or field works inside. */
export default function SlideUp({ tall, onClose, children }: Props) {
  const styles = useStyles(styleSheet);
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const [room, setRoom] = useState(0);
  const maxHeight = room - top - HEADROOM;
  return (
    <View
      style={styles.room}
      onLayout={event => setRoom(event.nativeEvent.layout.height)}
    >
      {room > 0 && (
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          detached={inBrowser}
          enablePanDownToClose
          enableContentPanningGesture={false}
          enableOverDrag={false}
          animationConfigs={motion}
          backgroundComponent={null}
          handleComponent={Handle}
          style={styles.sheet}
          onClose={onClose}
        >
          <BottomSheetView
            style={{
              maxHeight,
              paddingBottom,
              height: tall ? maxHeight : undefined,
            }}
          >
            {children}
          </BottomSheetView>
        </BottomSheet>
      )}
    </View>
  );
}

function Handle() {
  return <View style={useStyles(styleSheet).handle} />;
}

const styleSheet = ({ colors }: Look) =>
  StyleSheet.create({
    room: { flex: 1, pointerEvents: 'box-none', ...clipped },
    sheet: {
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginVertical: 10,
      borderRadius: radius.pill,
      backgroundColor: colors.line,
    },
  });
