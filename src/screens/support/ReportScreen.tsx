import Constants from 'expo-constants';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Spinner } from '../../components/feedback/Spinner';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/primitives/Text';
import { usePlatform } from '../../hooks/app/use-platform';
import { useStore } from '../../hooks/app/use-store';
import { useAsyncAction } from '../../hooks/feedback/use-async-action';
import { useToast } from '../../hooks/feedback/use-toast';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import { useSession } from '../../hooks/session/use-session';
import { t } from '../../messages/translate';
import {
  createProblemReport,
  createReportFile,
  saveReport,
} from '../../services/self-test/problem-report';
import type { VaultSession } from '../../services/session/vault-session';
import { useSelfTest } from './use-self-test';

interface ReportScreenProps {
  /** Without it, Back belongs to the navigator. */
  readonly onBack?: () => void;
  readonly runSystemUi?: VaultSession['runSystemUi'];
}

export function ReportScreen({
  onBack,
  runSystemUi = (task) => task(),
}: ReportScreenProps): ReactElement {
  const platform = usePlatform();
  const record = useStore(useSelfTest().record);
  const { showError } = useToast();
  const { isRunning, errorMessage, runAction } = useAsyncAction();
  const [report, setReport] = useState('');
  const [savedFileName, setSavedFileName] = useState<string | null>(null);
  useBackButton(onBack);

  useEffect(() => {
    const appVersion = Constants.expoConfig?.version ?? 'unknown';
    createProblemReport(platform, appVersion, record).then(setReport, showError);
  }, [platform, record, showError]);

  async function shareFile(): Promise<void> {
    const { uri } = await createReportFile(platform, report);
    await runSystemUi(() => platform.fileExporter.shareFiles([uri], 'text/plain'));
  }

  async function saveFile(): Promise<void> {
    setSavedFileName(null);
    const location = await runSystemUi(() =>
      platform.volumeMonitor.requestDirectory(null, { isTemporary: true }),
    );
    if (location) setSavedFileName(await saveReport(platform, location, report));
  }

  const buttonProps = { className: 'grow', isDisabled: report === '' || isRunning };
  return (
    <Screen
      title={t('support.report.title')}
      layout="grouped"
      onBack={onBack}
      footer={
        <>
          {errorMessage ? <Notice variant="danger" message={errorMessage} /> : null}
          {savedFileName ? (
            <Notice
              variant="success"
              message={t('support.report.saved', { fileName: savedFileName })}
            />
          ) : null}
          <View className="flex-row flex-wrap gap-2">
            <Button
              {...buttonProps}
              variant="secondary"
              icon="download"
              label={t('common.save')}
              onPress={() => runAction(saveFile)}
            />
            <Button
              {...buttonProps}
              icon="share-2"
              label={t('support.report.share')}
              onPress={() => runAction(shareFile)}
            />
          </View>
        </>
      }
    >
      <Notice icon="eye-off" message={t('support.report.privacy')} />
      <Section title={t('support.report.heading')}>
        <View className="p-4.5">
          {report === '' ? (
            <Spinner label={t('support.report.preparing')} />
          ) : (
            <Text testID="problem-report" variant="caption" isMono>
              {report.trimEnd()}
            </Text>
          )}
        </View>
      </Section>
    </Screen>
  );
}

export function SessionReportScreen(): ReactElement {
  const session = useSession();
  return <ReportScreen runSystemUi={(task) => session.runSystemUi(task)} />;
}
