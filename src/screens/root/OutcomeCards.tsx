import { useEffect, type ReactElement } from 'react';
import { OutcomeCard, type OutcomeDescription } from '../../components/feedback/OutcomeCard';
import { useSheets } from '../../components/sheets/use-sheets';
import { useStore } from '../../hooks/app/use-store';
import { useOverlays } from '../../hooks/feedback/use-overlays';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import {
  continueOperation,
  dismissOperation,
  getOperationStore,
} from '../../services/operations/resumable-operations';
import { findOperationView } from '../features';
import type { OutcomeHost } from '../operation-view';

const SUCCESS_DURATION_MS = 8000;

function describeRecord(host: OutcomeHost, routeName: string): OutcomeDescription | null {
  const { record, session, navigation } = host;
  const view = findOperationView(record.type);
  if (!view || record.status === 'running' || view.route === routeName) return null;
  const description = view.describeOutcome(record.outcome, host);
  if (!description) return null;
  const { route } = view;
  const actions = [...(description.actions ?? [])];
  if (route) {
    const onPress = (): void => navigation.navigate(route, undefined, { pop: true });
    actions.unshift({ label: 'Details', onPress });
  }
  if (record.status === 'stopped') {
    actions.push({ label: 'Continue', onPress: () => void continueOperation(session, record.id) });
  }
  return { ...description, actions };
}

/** Shows the newest outcome. The others follow, each when the one before it is dismissed. */
export function OutcomeCards({ routeName }: { readonly routeName: string }): ReactElement | null {
  const session = useSession();
  const navigation = useVaultNavigation();
  const sheets = useSheets();
  const isCovered = useStore(useOverlays().sheets).size > 0;
  const card = useStore(getOperationStore(session))
    .flatMap((record) => {
      const dismissOutcome = (): void => void dismissOperation(session, record.id);
      const { platform } = session;
      const host = { record, session, platform, navigation, sheets, dismissOutcome };
      const description = describeRecord(host, routeName);
      return description ? { ...host, description } : [];
    })
    .at(-1);

  const isSuccess = card?.description.tone === 'success' && card.record.status === 'finished';
  const expiringId = isSuccess && !isCovered ? card.record.id : null;
  useEffect(() => {
    if (expiringId === null) return;
    const timer = setTimeout(() => {
      // Behind the lock's cover, the card is mounted but not seen.
      if (!session.signal.aborted) void dismissOperation(session, expiringId);
    }, SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [expiringId, session]);

  if (!card) return null;
  return <OutcomeCard key={card.record.id} {...card.description} onDismiss={card.dismissOutcome} />;
}
