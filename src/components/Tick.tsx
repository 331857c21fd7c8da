import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, TOUCH } from '../theme/tokens';
import Icon from './Icon';
import Tap, { type TapProps } from './Tap';

interface Props extends Pick<TapProps, 'style' | 'disabled'> {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Stands beside the box, and can be pressed like it. */
  children?: ReactNode;
}

export default function Tick({
  label,
  checked,
  onChange,
  children,
  style,
  disabled,
}: Props) {
  return (
    <Tap
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.tick, style]}
    >
      <Icon
        name={checked ? 'square-check' : 'square'}
        size={20}
        color={checked ? 'accent' : 'outline'}
      />
      {children}
    </Tap>
  );
}

const styles = StyleSheet.create({
  tick: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH,
    paddingHorizontal: 12,
    borderRadius: radius.input,
  },
});
