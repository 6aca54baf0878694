import { describeExportOutcome } from '../../messages/export-messages';
import { t } from '../../messages/translate';
import { exportOperation } from '../../services/export/export-to-directory';
import type { Feature } from '../feature';
import { defineOperationView } from '../operation-view';
import { ExportFailures } from './ExportFailures';

const exportView = defineOperationView(exportOperation, {
  describeOutcome(outcome, { sheets }) {
    const description = describeExportOutcome(outcome);
    if (outcome.failedCount === 0) return description;
    const showFailures = (): void =>
      void sheets.showSheet({ title: description.title }, (closeSheet) => (
        <ExportFailures summary={outcome} onClose={() => closeSheet(null)} />
      ));
    return { ...description, actions: [{ label: t('common.details'), onPress: showFailures }] };
  },
});

export const exportFeature: Feature = { routes: {}, operations: [exportView] };
