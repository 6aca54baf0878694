import { Skia } from '@shopify/react-native-skia';
import { describeEnhanceOutcome } from '../../../messages/enhance-messages';
import { defineEnhanceOperation } from '../../../services/enhance/enhance-operation';
import { defineOperationView } from '../../operation-view';
import { renderFramedPhoto } from './render-framing';

export const enhanceOperation = defineEnhanceOperation({ skia: Skia, renderFramedPhoto });

export const enhanceView = defineOperationView(enhanceOperation, {
  describeOutcome(outcome, { navigation, dismissOutcome }) {
    const description = describeEnhanceOutcome(outcome);
    if (outcome.status === 'failed') return description;
    const itemId = outcome.copyId;
    function viewCopy(): void {
      dismissOutcome();
      navigation.push('Viewer', { query: { type: 'ids', ids: [itemId] }, itemId });
    }
    return { ...description, actions: [{ label: 'View', onPress: viewCopy }] };
  },
});
