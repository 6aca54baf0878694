import { Skia } from '@shopify/react-native-skia';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { t } from '../../messages/translate';
import type { Platform } from '../../ports/platform';
import { SelfTestController } from '../../services/self-test/self-test-controller';

const controllersByPlatform = new WeakMap<Platform, SelfTestController>();

export function useSelfTest(): SelfTestController {
  const platform = usePlatform();
  const sessionController = useSessionController();
  const controller =
    controllersByPlatform.get(platform) ??
    new SelfTestController({
      platform,
      sessionController,
      skia: Skia,
      getFingerprintPromptTitle: () => t('support.selfTest.fingerprintPromptTitle'),
    });
  controllersByPlatform.set(platform, controller);
  return controller;
}
