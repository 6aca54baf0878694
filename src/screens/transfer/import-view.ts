import type { OutcomeDescription } from '../../components/feedback/OutcomeCard';
import {
  describeDeletion,
  describeDeniedSources,
  describeImportCounts,
  describeImportStop,
  describeRedactedCopies,
  getDeletionText,
} from '../../messages/import-messages';
import { joinSentences } from '../../messages/list-messages';
import { t } from '../../messages/translate';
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
  const message = joinSentences([
    stop && describeImportStop(stop, counts),
    describeDeniedSources(counts),
    counts.undecidedCount > 0
      ? t('importing.duplicates.question', { count: counts.undecidedCount })
      : (describeDeletion(outcome) ?? describeRedactedCopies(counts)),
  ]);
  if (!stop) return { tone: getTone(outcome), title: describeImportCounts(counts), message };
  return stop.code === 'cancelled'
    ? { tone: 'notice', title: t('importing.outcome.cancelledTitle'), message }
    : { tone: 'failure', title: t('importing.outcome.stoppedTitle'), message };
}

export const importView = defineOperationView(importOperation, {
  route: 'Import',
  describeOutcome(outcome, { session, record, sheets, showError }) {
    if (outcome.counts.undecidedCount > 0) {
      const action = {
        label: t('importing.duplicates.importAnyway'),
        onPress: () => void importDuplicates(session, record),
      };
      return { ...describeImport(outcome), actions: [action] };
    }
    const onPress = (): void =>
      void confirmAndDeleteOriginals(session, record, sheets).catch(showError);
    const actions =
      outcome.deletion === 'offered'
        ? [{ label: getDeletionText('delete', outcome.counts), onPress }]
        : [];
    return { ...describeImport(outcome), actions };
  },
});
