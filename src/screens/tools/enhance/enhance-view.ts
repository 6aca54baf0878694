import { Skia } from '@shopify/react-native-skia';
import { describeEnhanceOutcome } from '../../../messages/enhance-messages';
import { t } from '../../../messages/translate';
import { defineEnhanceOperation } from '../../../services/enhance/enhance-operation';
import { defineOperationView } from '../../operation-view';
import { createViewerAction } from '../../viewer-action';
import { renderFramedPhoto } from './render-framing';

export const enhanceOperation = defineEnhanceOperation({ skia: Skia, renderFramedPhoto });

export const enhanceView = defineOperationView(enhanceOperation, {
  describeOutcome(outcome, host) {
    const description = describeEnhanceOutcome(outcome);
    if (outcome.status === 'failed') return description;
    return {
      ...description,
      actions: [createViewerAction(t('common.view'), outcome.copyId, host)],
    };
  },
});
