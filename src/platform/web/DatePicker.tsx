import { useState } from 'react';
import type { DatePickerProps } from '../ports/datePicker';

export default function DatePicker({
  day,
  label,
  font,
  dark,
  onChange,
}: DatePickerProps) {
  // A year is typed through 0002, 0020 and 0202, none of which is the user's choice.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      type="date"
      aria-label={label}
      min="1000-01-01"
      max="9999-12-31"
      value={typed ?? day ?? ''}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.validity.valid) onChange(target.value || null);
      }}
      onBlur={() => setTyped(null)}
      style={{
        ...font,
        colorScheme: dark ? 'dark' : 'light',
        background: 'none',
        border: 0,
        borderRadius: 8,
        height: 48,
        minWidth: 0,
        padding: 0,
      }}
    />
  );
}
