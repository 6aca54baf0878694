import type { ReactElement } from 'react';
import { getErrorMessage } from '../../messages/error-message';
import { t } from '../../messages/translate';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  readonly title: string;
  readonly error: unknown;
  readonly onRetry?: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-triangle"
      title={title}
      message={getErrorMessage(error)}
      actions={onRetry && [{ label: t('common.tryAgain'), onPress: onRetry }]}
    />
  );
}
