import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Spinner } from '../../components/feedback/Spinner';
import { Text } from '../../components/primitives/Text';
import { useStore } from '../../hooks/app/use-store';
import { t } from '../../messages/translate';
import { ProbeView } from './ProbeView';
import { useSelfTest } from './use-self-test';

/** The running check, with its view and its instruction, which stay visible as the rows scroll. */
export function RunFooter(): ReactElement {
  const selfTest = useSelfTest();
  const { checkId, instruction } = useStore(selfTest.status);
  const probe = useStore(selfTest.probe);
  const label = checkId ? t(`support.check.${checkId}`) : t('support.selfTest.deletingFiles');
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-16 w-16 items-center justify-center overflow-hidden rounded-tile bg-fill">
        {probe ? <ProbeView probe={probe} /> : <Spinner />}
      </View>
      <Text
        aria-live={instruction ? 'polite' : 'off'}
        variant="secondary"
        isBold
        className="flex-1"
      >
        {instruction ? t(`support.instruction.${instruction}`) : label}
      </Text>
      <IconButton
        icon="x"
        label={t('support.selfTest.stop')}
        isDisabled={!checkId}
        onPress={() => selfTest.stopRun()}
      />
    </View>
  );
}
