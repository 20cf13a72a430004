import { twMerge } from 'tailwind-merge';

import { Text } from './Text';

export function SectionHeader({ title, className }: { title: string; className?: string }) {
  return (
    <Text
      role="heading"
      variant="caption"
      className={twMerge('px-4 pb-2 pt-5 font-semibold uppercase tracking-wide', className)}
    >
      {title}
    </Text>
  );
}
