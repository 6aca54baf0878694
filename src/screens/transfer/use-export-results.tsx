import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/primitives/Text';
import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../../components/sheets/use-sheets';
import { useStore } from '../../hooks/app/use-store';
import { useToast } from '../../hooks/feedback/use-toast';
import { formatNumber } from '../../lib/text/format';
import { getErrorMessage } from '../../messages/error-message';
import { isInterruption } from '../../services/service-error';
import { getExportResultStore, type ExportResult } from '../../services/export/export-to-directory';
import { EXPORT_FAILURE_MESSAGES, formatExportSummary } from '../../messages/export-messages';

const MAX_LISTED_FAILURE_COUNT = 50;

function ExportProblems({
  job,
  error,
  onClose,
}: ExportResult & { readonly onClose: () => void }): ReactElement {
  const unlistedCount = job.failures.length - MAX_LISTED_FAILURE_COUNT;
  const cause = error && !isInterruption(error) ? `${getErrorMessage(error)} ` : '';
  return (
    <View className="px-1.5">
      <Text variant="secondary" tone="secondary" className="px-4.5 pb-2">
        {`${cause}${formatExportSummary(job.getSummary())}.`}
      </Text>
      {job.failures.slice(0, MAX_LISTED_FAILURE_COUNT).map((item) => (
        <Row
          key={item.id}
          icon="alert-circle"
          iconTone="danger"
          label={item.name}
          description={EXPORT_FAILURE_MESSAGES[item.code]}
        />
      ))}
      {unlistedCount > 0 && (
        <Row icon="more-horizontal" label={`${formatNumber(unlistedCount)} more`} />
      )}
      <Button label="Close" onPress={onClose} className="mx-4.5 mt-2" />
    </View>
  );
}

/** Reports each export to a directory: as a toast, or in a sheet if anything failed. */
export function useExportResults(): void {
  const resultStore = getExportResultStore(useSession());
  const result = useStore(resultStore);
  const { showSheet } = useSheets();
  const { showToast } = useToast();

  useEffect(() => {
    if (!result) return;
    resultStore.setState(null);
    const { job, error, destinationLabel } = result;
    if (job.failures.length > 0 || (error && !isInterruption(error))) {
      void showSheet({ title: 'Export incomplete' }, (closeSheet) => (
        <ExportProblems {...result} onClose={() => closeSheet(null)} />
      ));
    } else {
      showToast(
        `${error ? 'Cancelled. ' : ''}${formatExportSummary(job.getSummary())} to ${destinationLabel}`,
      );
    }
  }, [result, resultStore, showSheet, showToast]);
}
