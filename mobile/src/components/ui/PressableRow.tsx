import { Pressable, type PressableProps } from 'react-native';

/** A list row that can be tapped. DeletableRow is the variant that can also be swiped. */
export function PressableRow(props: Omit<PressableProps, 'className'>) {
  return (
    <Pressable
      role="button"
      className="border-b border-inset bg-surface active:bg-inset"
      {...props}
    />
  );
}
