import type { ComponentType } from 'react';

export interface DatePickerProps {
  /** The chosen day, as `YYYY-MM-DD`. */
  day: string | null;
  label: string;
  /** The day in words, or what stands for no day, where the system's control does not write it itself. */
  caption: string;
  font: { color: string; fontFamily?: string; fontSize?: number };
  accent: string;
  dark: boolean;
  onChange: (day: string | null) => void;
}

/** Shows a day, and opens the system's calendar when pressed. */
export type DatePicker = ComponentType<DatePickerProps>;
