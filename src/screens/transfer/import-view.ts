import type { OutcomeDescription } from '../../components/feedback/OutcomeCard';
import {
  describeDeletion,
  describeDeniedSources,
  describeImportCounts,
  describeImportStop,
  describeRedactedCopies,
  getDeletionText,
  getDuplicateQuestion,
} from '../../messages/import-messages';
import { importOperation } from '../../services/import/import-operation';
import type { ImportOutcome } from '../../services/import/import-outcome';
import { importDuplicates } from '../../services/import/start-import';
import { defineOperationView } from '../operation-view';
import { confirmAndDeleteOriginals } from './use-original-deletion';

function getTone({ counts, deletion }: ImportOutcome): OutcomeDescription['tone'] {
  if (counts.failedCount > 0 || deletion === 'interrupted') return 'failure';
  const hasOpenQuestion =
    deletion === 'offered' ||
    counts.redactedCount + counts.undecidedCount + counts.unmatchedCount > 0;
  return hasOpenQuestion || counts.keptOriginalCount > 0 ? 'notice' : 'success';
}

function describeImport(outcome: ImportOutcome): OutcomeDescription {
  const { counts, stop } = outcome;
  const message = [
    stop && describeImportStop(stop, counts),
    describeDeniedSources(counts),
    counts.undecidedCount > 0
      ? getDuplicateQuestion(counts.undecidedCount)
      : (describeDeletion(outcome) ?? describeRedactedCopies(counts)),
  ]
    .filter(Boolean)
    .join(' ');
  if (!stop) return { tone: getTone(outcome), title: describeImportCounts(counts), message };
  return stop.code === 'cancelled'
    ? { tone: 'notice', title: 'Import cancelled', message }
    : { tone: 'failure', title: 'Import stopped', message };
}

export const importView = defineOperationView(importOperation, {
  route: 'Import',
  describeOutcome(outcome, { session, record, sheets, showError }) {
    if (outcome.counts.undecidedCount > 0) {
      const action = {
        label: 'Import anyway',
        onPress: () => void importDuplicates(session, record),
      };
      return { ...describeImport(outcome), actions: [action] };
    }
    const onPress = (): void =>
      void confirmAndDeleteOriginals(session, record, sheets).catch(showError);
    const actions =
      outcome.deletion === 'offered'
        ? [{ label: getDeletionText(outcome.counts).deleteLabel, onPress }]
        : [];
    return { ...describeImport(outcome), actions };
  },
});
