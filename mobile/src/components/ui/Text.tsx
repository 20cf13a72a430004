import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

const VARIANT_CLASSES = {
  tabTitle: 'text-2xl font-bold text-main',
  title: 'text-lg font-semibold text-main',
  rowTitle: 'text-base font-medium text-main',
  body: 'text-sm text-secondary',
  caption: 'text-xs text-caption',
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
}

/** Classes in `className` override those of `variant`. */
export function Text({ variant = 'body', className, ...props }: TextProps) {
  return <NativeText className={twMerge(VARIANT_CLASSES[variant], className)} {...props} />;
}
