import { Component, type ReactNode } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { getErrorCode, recordError } from '../../lib/error-log';
import { t } from '../../messages/translate';

interface ErrorBoundaryProps {
  readonly onError: () => void;
  /** Resolves when the children can be mounted again. */
  readonly onRestart: () => Promise<void>;
  readonly children: ReactNode;
}

interface ErrorBoundaryState {
  readonly hasFailed: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error): void {
    recordError('render', getErrorCode(error));
    this.props.onError();
  }

  private readonly restartApp = (): void => {
    void this.props.onRestart().then(() => this.setState({ hasFailed: false }));
  };

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <EmptyState
        icon="alert-triangle"
        title={t('controls.crash.title')}
        message={t('controls.crash.message')}
        actions={[{ label: t('controls.crash.restart'), onPress: this.restartApp }]}
      />
    );
  }
}
