import { useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useLook } from '../theme/look';

export interface TapProps extends Omit<PressableProps, 'children' | 'style'> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  /** Shown when a pointer rests on the control. */
  tooltip?: string;
  /** A right click or the menu key, and a long press unless `onLongPress` is given. */
  onMenu?: (event: GestureResponderEvent) => void;
  /** Leaves the focus, and so the keyboard, where it is. For toolbars. */
  keepsFocus?: boolean;
  'aria-pressed'?: boolean;
  'aria-current'?: boolean;
}

const keepFocus = (event: GestureResponderEvent) => event.preventDefault();

/** The base of every control: hover and pressed states, a tooltip and a context menu. */
export default function Tap({
  children,
  style,
  tooltip,
  onMenu,
  keepsFocus,
  ...rest
}: TapProps) {
  const { colors } = useLook();
  const [hovered, setHovered] = useState(false);
  const role = rest.role ?? 'button';

  // Events that only a browser sends; React Native's types do not list them.
  const pointerProps = {
    onMouseDown: keepsFocus ? keepFocus : undefined,
    onContextMenu:
      onMenu &&
      ((event: GestureResponderEvent) => {
        // A long press by touch raises this too, and has been handled.
        if (event.defaultPrevented) return;
        event.preventDefault();
        onMenu(event);
      }),
    onKeyDown: (event: GestureResponderEvent & { key?: string }) => {
      // Only buttons answer Space by themselves.
      const own = event.target === event.currentTarget;
      if (event.key !== ' ' || role === 'button' || !own || rest.disabled)
        return;
      event.preventDefault();
      rest.onPress?.(event);
    },
  } as object;

  return (
    <Pressable
      onLongPress={onMenu}
      {...pointerProps}
      {...rest}
      role={role}
      onHoverIn={event => {
        setHovered(true);
        if (tooltip) Object.assign(event.target, { title: tooltip });
        rest.onHoverIn?.(event);
      }}
      onHoverOut={event => {
        setHovered(false);
        rest.onHoverOut?.(event);
      }}
      style={[styles.tap, style, rest.disabled && styles.disabled]}
    >
      {({ pressed }) => (
        <>
          {children}
          {(pressed || hovered) && !rest.disabled && (
            <View
              style={[
                styles.state,
                { backgroundColor: pressed ? colors.pressed : colors.hover },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tap: { overflow: 'hidden', userSelect: 'none' },
  disabled: { opacity: 0.42 },
  state: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
