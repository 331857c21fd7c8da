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

/** A shortcut as this device's keyboard labels it. */
export default function ShortcutHint({ shortcut, color = 'muted' }: Props) {
  const apple = useAdapters().keys.usesCommandKey;
  const names = shortcut
    .split('-')
    .map(
      key =>
        (apple ? appleKeys : otherKeys)[key] ??
        (key.length === 1 ? key.toUpperCase() : key),
    );
  return (
    <Text aria-hidden variant="tiny" color={color}>
      {names.join(apple ? '' : '+')}
    </Text>
  );
}
