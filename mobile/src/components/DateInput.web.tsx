import { useColorScheme } from 'nativewind';

import type { DateInputProps } from './dateInputTypes';

export function DateInput({ label, mode, value, onChange }: DateInputProps) {
  const { colorScheme } = useColorScheme();
  const isTime = mode === 'time';
  return (
    <input
      type={mode}
      aria-label={label}
      // Without a maximum, the year accepts six digits.
      max={isTime ? undefined : '9999-12-31'}
      value={isTime ? value.slice(0, 'HH:mm'.length) : value}
      onChange={({ target }) =>
        onChange(isTime && target.value !== '' ? `${target.value}:00` : target.value)
      }
      className="min-h-11 w-full rounded-lg border border-outline bg-surface px-3 py-2 text-base text-main"
      style={{ colorScheme }}
    />
  );
}
