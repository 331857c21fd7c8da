import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useOverlay } from '../../context/OverlayContext';
import { useObserved } from '../../hooks/useObserved';
import { useLook } from '../../theme/look';
import Dialog from './Dialog';
import Menu from './Menu';
import Toast from './Toast';

const Requests = memo(function Requests() {
  const { shown } = useOverlay();
  const menu = useObserved(shown.menu);
  const dialog = useObserved(shown.dialog);
  const sheet = useObserved(shown.sheet);
  return (
    <>
      {sheet}
      {menu && <Menu {...menu} onClose={() => shown.menu.set(null)} />}
      {dialog && <Dialog key={dialog.title} request={dialog} />}
    </>
  );
});

/** Draws the app, then every open layer over it, and the toast over the topmost. */
export default function OverlayHost({ children }: { children: ReactNode }) {
  const { colors } = useLook();
  const layers = useObserved(useOverlay().shown.layers);
  const still = useReducedMotion();
  return (
    <View style={styles.fill}>
      {/* Always a native view. One made only when hidden would take the screens and the editor out of the window. */}
      <View
        aria-hidden={layers.length > 0}
        collapsable={false}
        style={styles.fill}
      >
        {children}
      </View>
      <Requests />
      {layers.map((layer, index) => (
        <Modal
          key={layer.id}
          isVisible
          aria-label={layer.label}
          accessibilityViewIsModal
          // A browser's modal holds the focus and answers Escape.
          coverScreen={Platform.OS === 'web'}
          hasBackdrop={false}
          animationIn="fadeIn"
          animationInTiming={still ? 1 : 120}
          useNativeDriver={Platform.OS !== 'web'}
          onBackButtonPress={layer.onClose}
          style={styles.layer}
        >
          <View
            onStartShouldSetResponder={() => true}
            {...{
              [Platform.OS === 'web' ? 'onClick' : 'onResponderRelease']:
                layer.onClose,
            }}
            style={[
              StyleSheet.absoluteFill,
              layer.dim && { backgroundColor: colors.scrim },
            ]}
          />
          {layer.content}
          {index === layers.length - 1 && <Toast high />}
        </Modal>
      ))}
      {layers.length === 0 && <Toast />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { margin: 0 },
});
