import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }) {
  return (
    message !== undefined && (
      <Text role="alert" variant="caption" className="text-danger">
        {message}
      </Text>
    )
  );
}
