import { CommonActions } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { OutcomeCard, type OutcomeDescription } from '../../components/feedback/OutcomeCard';
import { useSheets } from '../../components/sheets/use-sheets';
import { useStore } from '../../hooks/app/use-store';
import { useOverlays } from '../../hooks/feedback/use-overlays';
import { useToast } from '../../hooks/feedback/use-toast';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import { getErrorCode, recordError } from '../../lib/error-log';
import type { OperationRecord } from '../../services/operations/operation-definition';
import {
  continueOperation,
  dismissOperation,
  getOperationStore,
} from '../../services/operations/resumable-operations';
import { findOperationView } from '../features';
import type { OperationView, OutcomeHost } from '../operation-view';
import { t } from '../../messages/translate';

const SUCCESS_DURATION_MS = 8000;

/** Opens the screen of `record` above the current one, which may hold shared files or edits. */
export function createDetailsHandler(
  navigation: OutcomeHost['navigation'],
  { id, type }: OperationRecord,
): (() => void) | undefined {
  const route = findOperationView(type)?.route;
  return route && (() => navigation.dispatch(CommonActions.navigate(route, { operationId: id })));
}

/** An outcome is stored, so an error in rendering it would lock the vault at every unlock. */
function describeOutcome(view: OperationView, host: OutcomeHost): OutcomeDescription | null {
  try {
    return view.describeOutcome(host.record.outcome, host);
  } catch (error) {
    recordError('describeOutcome', getErrorCode(error));
    return { tone: 'failure', title: t('controls.outcome.unavailable') };
  }
}

function describeRecord(host: OutcomeHost, routeName: string): OutcomeDescription | null {
  const { record, session, navigation } = host;
  const view = findOperationView(record.type);
  if (!view || record.status === 'running' || view.route === routeName) return null;
  const description = describeOutcome(view, host);
  if (!description) return null;
  const actions = [...(description.actions ?? [])];
  const openDetails = createDetailsHandler(navigation, record);
  if (openDetails) actions.unshift({ label: t('common.details'), onPress: openDetails });
  if (record.status === 'stopped') {
    actions.push({
      label: t('common.continue'),
      onPress: () => void continueOperation(session, record.id),
    });
  }
  return { ...description, actions };
}

/** A card would cover a photo or the camera, so there it shows only what has ended since. */
function useVisibleRecords(isMediaScreen: boolean): readonly OperationRecord[] {
  const records = useStore(getOperationStore(useSession()));
  const [earlierRecords, setEarlierRecords] = useState(records);
  if (!isMediaScreen && earlierRecords !== records) setEarlierRecords(records);
  return isMediaScreen ? records.filter((record) => !earlierRecords.includes(record)) : records;
}

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

interface OutcomeCardsProps {
  readonly routeName: string;
  readonly isMediaScreen: boolean;
  /** The operations that have a progress card. */
  readonly busyIds: readonly (string | undefined)[];
}

/** Shows the newest outcome. The others follow, each when the one before it is dismissed. */
export function OutcomeCards({
  routeName,
  isMediaScreen,
  busyIds,
}: OutcomeCardsProps): ReactElement | null {
  const session = useSession();
  const navigation = useVaultNavigation();
  const sheets = useSheets();
  const { showError } = useToast();
  // The keyboard leaves too little of a form for a card.
  const isTyping = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  const isCovered = useStore(useOverlays().sheets).size > 0 || isTyping;
  const cards = useVisibleRecords(isMediaScreen).flatMap((record) => {
    const dismissOutcome = (): void => void dismissOperation(session, record.id);
    const { platform } = session;
    const host = { record, session, platform, navigation, sheets, showError, dismissOutcome };
    const description = busyIds.includes(record.id) ? null : describeRecord(host, routeName);
    return description ? { ...host, description } : [];
  });
  const card = cards.at(-1);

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

  if (!card || isTyping) return null;
  return (
    <OutcomeCard
      key={card.record.id}
      {...card.description}
      queuedCount={cards.length - 1}
      onDismiss={card.dismissOutcome}
    />
  );
}
