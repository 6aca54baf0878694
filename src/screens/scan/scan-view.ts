import { Skia } from '@shopify/react-native-skia';
import { describeScanOutcome } from '../../messages/scan-messages';
import { t } from '../../messages/translate';
import { defineScanOperation } from '../../services/scan/scan-operation';
import { defineOperationView } from '../operation-view';
import { createViewerAction } from '../viewer-action';

export const scanOperation = defineScanOperation(Skia);

export const scanView = defineOperationView(scanOperation, {
  describeOutcome(outcome, host) {
    function openDraft(): void {
      host.dismissOutcome();
      host.navigation.navigate('Scan', host.record.input);
    }
    const action =
      outcome.status === 'saved'
        ? createViewerAction(t('common.view'), outcome.itemId, host)
        : { label: t('scan.outcome.openScan'), onPress: openDraft };
    return { ...describeScanOutcome(outcome), actions: [action] };
  },
});
