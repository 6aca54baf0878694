import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Row, SwitchRow } from '../../components/layout/Row';
import { Separator } from '../../components/layout/Section';
import { Text } from '../../components/primitives/Text';
import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import { MAX_ERASE_THRESHOLD, MIN_ERASE_THRESHOLD } from '../../lib/vault';
import { t } from '../../messages/translate';
import { useConfirmPassword } from './use-confirm-password';

const DEFAULT_ERASE_THRESHOLD = 10;

interface ThresholdPickerProps {
  readonly initialThreshold: number;
  readonly onSubmit: (threshold: number) => void;
}

function ThresholdPicker({ initialThreshold, onSubmit }: ThresholdPickerProps): ReactElement {
  const [threshold, setThreshold] = useState(initialThreshold);
  return (
    <View className="gap-6 px-6 pb-2">
      <Text variant="secondary" tone="secondary">
        {t('settings.erase.warning')}
      </Text>
      <View className="flex-row items-center justify-center gap-6">
        <IconButton
          icon="minus"
          label={t('settings.erase.decrease')}
          isDisabled={threshold <= MIN_ERASE_THRESHOLD}
          onPress={() => setThreshold(threshold - 1)}
        />
        <View accessible aria-live="polite" className="min-w-20 items-center">
          <Text variant="title" isMono>
            {threshold}
          </Text>
          <Text variant="footnote" tone="secondary">
            {t('settings.erase.unit')}
          </Text>
        </View>
        <IconButton
          icon="plus"
          label={t('settings.erase.increase')}
          isDisabled={threshold >= MAX_ERASE_THRESHOLD}
          onPress={() => setThreshold(threshold + 1)}
        />
      </View>
      <Button label={t('common.continue')} onPress={() => onSubmit(threshold)} />
    </View>
  );
}

export function EraseRows({ isDisabled }: { readonly isDisabled: boolean }): ReactElement {
  const session = useSession();
  const { vault } = session;
  const { showSheet } = useSheets();
  const { showError } = useToast();
  const confirmPassword = useConfirmPassword();
  const [threshold, setThreshold] = useState(() => vault.getEraseThreshold());

  async function saveThreshold(nextThreshold: number | null): Promise<void> {
    await session
      .runOperation({ title: null }, () => vault.setEraseThreshold(nextThreshold))
      .finally(() => setThreshold(vault.getEraseThreshold()));
  }

  async function chooseThreshold(): Promise<void> {
    const initialThreshold = threshold ?? DEFAULT_ERASE_THRESHOLD;
    const nextThreshold = await showSheet<number>(
      { title: t('settings.erase.threshold') },
      (close) => <ThresholdPicker initialThreshold={initialThreshold} onSubmit={close} />,
    );
    if (nextThreshold === null || nextThreshold === threshold) return;
    const title = t('settings.erase.enable', { count: nextThreshold });
    if (await confirmPassword(title, t('settings.erase.enableMessage'))) {
      await saveThreshold(nextThreshold);
    }
  }

  async function disableErase(): Promise<void> {
    const message = t('settings.erase.disableMessage');
    if (await confirmPassword(t('settings.erase.disable'), message)) await saveThreshold(null);
  }

  return (
    <View>
      <SwitchRow
        icon="alert-octagon"
        label={t('settings.erase.title')}
        isOn={threshold !== null}
        isDisabled={isDisabled}
        onChange={(isOn) => void (isOn ? chooseThreshold() : disableErase()).catch(showError)}
      />
      {threshold !== null && (
        <>
          <Separator />
          <Row
            icon="hash"
            label={t('settings.erase.threshold')}
            value={String(threshold)}
            isValueMono
            isDisabled={isDisabled}
            onPress={() => void chooseThreshold().catch(showError)}
          />
        </>
      )}
    </View>
  );
}
