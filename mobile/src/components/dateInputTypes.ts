export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  /** "2026-05-31" or "23:30:00". Empty if the input is unset or incomplete. */
  value: string;
  onChange: (value: string) => void;
}
