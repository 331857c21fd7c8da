import { useAdapters } from '../context/AdaptersContext';
import type { Shortcut } from '../platform/ports/shell';
import type { ColorRole } from '../theme/palette';
import Text from './Text';

const appleKeys: Record<string, string> = { Mod: '⌘', Shift: '⇧', Alt: '⌥' };
const otherKeys: Record<string, string> = { Mod: 'Ctrl' };

interface Props {
  shortcut: Shortcut;
  color?: ColorRole;
}

/** Gives a shortcut as this device's keyboard labels it. */
export function useKeyNames() {
  const apple = useAdapters().keys.usesCommandKey;
  return (shortcut?: Shortcut) =>
    shortcut
      ?.split('-')
      .map(
        key =>
          (apple ? appleKeys : otherKeys)[key] ??
          (key.length === 1 ? key.toUpperCase() : key),
      )
      .join(apple ? '' : '+');
}

export default function ShortcutHint({ shortcut, color = 'muted' }: Props) {
  return (
    <Text aria-hidden variant="tiny" color={color}>
      {useKeyNames()(shortcut)}
    </Text>
  );
}
