import { useEffect, useState, type ReactElement } from 'react';
import { ProgressCard } from '../../components/feedback/ProgressCard';
import { useStore } from '../../hooks/app/use-store';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { formatBytes, formatDuration, formatNumber } from '../../lib/text/format';
import { describeOperationTitle } from '../../messages/operation-messages';
import type { OperationStatus } from '../../services/session/operation-runner';
import type { UnlockedSession } from '../../services/session/unlocked-session';
import { findOperationView } from '../features';
import { OutcomeCards } from './OutcomeCards';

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
  const navigation = useVaultNavigation();
  const route = findOperationView(status.type)?.route;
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
      onOpenDetails={
        route ? () => navigation.navigate(route, undefined, { pop: true }) : status.onOpenDetails
      }
    />
  );
}

interface OperationCardsProps {
  readonly session: UnlockedSession;
  /** The screen on top. */
  readonly routeName: string;
}

export function OperationCards({ session, routeName }: OperationCardsProps): ReactElement {
  return (
    <>
      <OutcomeCards routeName={routeName} />
      {useStore(session.operations).map((status) => (
        <OperationCard key={status.id} status={status} />
      ))}
    </>
  );
}
