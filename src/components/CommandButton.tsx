import { useCommands, useRunCommand } from '../context/CommandContext';
import IconButton from './IconButton';

/** A command of the table as an icon button, such as `search` or `palette` in a view's top bar. */
export default function CommandButton({ id }: { id: string }) {
  const command = useCommands().find(row => row.id === id);
  const run = useRunCommand();
  return (
    command?.icon && (
      <IconButton
        icon={command.icon}
        label={command.label}
        disabled={command.disabled}
        onPress={() => run(id)}
      />
    )
  );
}
