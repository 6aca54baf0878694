import { useEffect, useState, type ReactElement } from 'react';
import { ProgressCard } from '../../components/feedback/ProgressCard';
import { useStore } from '../../hooks/app/use-store';
import { formatBytes, formatDuration, formatNumber } from '../../lib/text/format';
import type { OperationStatus } from '../../services/session/operation-runner';
import type { UnlockedSession } from '../../services/session/unlocked-session';

/** A card for a shorter operation would only flicker. */
const APPEARANCE_DELAY_MS = 250;

function formatStatistics({ progress, bytesPerSecond, remainingMs }: OperationStatus): string {
  const parts: string[] = [];
  if (progress && progress.totalCount > 0) {
    parts.push(`${formatNumber(progress.completedCount)} of ${formatNumber(progress.totalCount)}`);
  }
  if (bytesPerSecond !== null) parts.push(`${formatBytes(Math.round(bytesPerSecond))}/s`);
  if (remainingMs !== null) parts.push(`${formatDuration(remainingMs + 999)} left`);
  return parts.join(' · ');
}

function OperationCard({ status }: { readonly status: OperationStatus }): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <ProgressCard
      title={status.title}
      currentName={status.progress?.currentName ?? null}
      fraction={status.fraction}
      statistics={formatStatistics(status)}
      isCancelling={status.isCancelling}
      onCancel={status.cancelOperation}
      onOpenDetails={status.onOpenDetails}
    />
  );
}

export function OperationCards({ session }: { readonly session: UnlockedSession }): ReactElement {
  return (
    <>
      {useStore(session.operations).map((status) => (
        <OperationCard key={status.id} status={status} />
      ))}
    </>
  );
}
