import type { ReactElement } from 'react';
import { Text } from '../primitives/Text';

export function FieldError({ message }: { readonly message?: string | null }): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="footnote" tone="danger">
      {message}
    </Text>
  );
}
