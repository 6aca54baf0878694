import { useEffect, useState, type ReactElement } from 'react';
import { ProgressCard } from '../../components/feedback/ProgressCard';
import { useStore } from '../../hooks/app/use-store';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import { formatBytes, formatDuration } from '../../messages/format';
import { describeOperationTitle } from '../../messages/operation-messages';
import { t } from '../../messages/translate';
import { getOperationStore } from '../../services/operations/resumable-operations';
import type { OperationStatus } from '../../services/session/operation-runner';
import type { UnlockedSession } from '../../services/session/unlocked-session';
import { createDetailsHandler, OutcomeCards } from './OutcomeCards';

/** A card for a shorter operation would only flicker. */
const APPEARANCE_DELAY_MS = 250;
/** More would fill a small screen. An older operation's card returns when a newer one ends. */
const MAX_PROGRESS_CARD_COUNT = 2;

function formatStatistics({ progress, bytesPerSecond, remainingMs }: OperationStatus): string {
  const parts: string[] = [];
  if (progress && progress.totalCount > 0) {
    parts.push(
      t('controls.progress.position', {
        completed: progress.completedCount,
        total: progress.totalCount,
      }),
    );
  }
  if (bytesPerSecond !== null)
    parts.push(t('controls.progress.speed', { size: formatBytes(Math.round(bytesPerSecond)) }));
  if (remainingMs !== null)
    parts.push(t('controls.progress.timeLeft', { duration: formatDuration(remainingMs + 999) }));
  return parts.join(' · ');
}

function OperationCard({ status }: { readonly status: OperationStatus }): ReactElement | null {
  const navigation = useVaultNavigation();
  const record = useStore(getOperationStore(useSession())).find(
    ({ id }) => id === status.operationId,
  );
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <ProgressCard
      title={describeOperationTitle(status.title)}
      currentName={status.progress?.currentName ?? null}
      fraction={status.fraction}
      statistics={formatStatistics(status)}
      isCancelling={status.isCancelling}
      onCancel={status.cancelOperation}
      onOpenDetails={record && createDetailsHandler(navigation, record)}
    />
  );
}

interface OperationCardsProps {
  readonly session: UnlockedSession;
  /** The screen on top. */
  readonly routeName: string;
  readonly isMediaScreen: boolean;
}

export function OperationCards({ session, ...screenProps }: OperationCardsProps): ReactElement {
  const statuses = useStore(session.operations);
  return (
    <>
      <OutcomeCards {...screenProps} busyIds={statuses.map(({ operationId }) => operationId)} />
      {statuses.slice(-MAX_PROGRESS_CARD_COUNT).map((status) => (
        <OperationCard key={status.id} status={status} />
      ))}
    </>
  );
}
