import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useStore } from '../../hooks/app/use-store';
import { useAsyncAction } from '../../hooks/feedback/use-async-action';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import { t } from '../../messages/translate';
import {
  AUTOMATIC_CHECK_IDS,
  CHECK_IDS_BY_GROUP,
  isGuidedCheck,
  type CheckId,
} from '../../services/self-test/check-list';
import { SCRATCH_PREFIX } from '../../services/self-test/scratch-directory';
import { CheckRow } from './CheckRow';
import { RunFooter } from './RunFooter';
import { SummaryPanel } from './SummaryPanel';
import { useSelfTest } from './use-self-test';
import { useTestLocation } from './use-test-location';

export function SelfTestScreen({ onReport }: { readonly onReport: () => void }): ReactElement {
  const selfTest = useSelfTest();
  const { isRunning, checkId: runningCheckId } = useStore(selfTest.status);
  const { results, scratchLocation } = useStore(selfTest.record);
  const { locationName, resolveLocation, showLocationMenu } = useTestLocation();
  const { errorMessage, runAction } = useAsyncAction();
  const closeScreen = (): void => selfTest.closeScreen();
  useBackButton(closeScreen);

  function startChecks(checkIds: readonly CheckId[]): void {
    runAction(async () => {
      const location = await resolveLocation();
      if (location) await selfTest.runChecks(checkIds, location);
    });
  }

  const renderRow = (checkId: CheckId): ReactElement => (
    <CheckRow
      key={checkId}
      checkId={checkId}
      result={results[checkId]}
      isRunning={checkId === runningCheckId}
      isDisabled={isRunning}
      onPress={isGuidedCheck(checkId) ? () => startChecks([checkId]) : undefined}
    />
  );

  const pendingIds = AUTOMATIC_CHECK_IDS.filter((checkId) => !results[checkId]);
  const isComplete = pendingIds.length === 0;
  const startLabel =
    pendingIds.length === AUTOMATIC_CHECK_IDS.length
      ? t('support.selfTest.start')
      : t('common.continue');
  const idleFooter = (
    <>
      {errorMessage ? <Notice variant="danger" message={errorMessage} /> : null}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          label={t('support.report.title')}
          className="grow"
          onPress={onReport}
        />
        <Button
          label={isComplete ? t('support.selfTest.repeat') : startLabel}
          className="grow"
          onPress={() => startChecks(isComplete ? AUTOMATIC_CHECK_IDS : pendingIds)}
        />
      </View>
    </>
  );

  return (
    <Screen
      title={t('support.selfTest.title')}
      layout="grouped"
      onBack={closeScreen}
      footer={isRunning ? <RunFooter /> : idleFooter}
    >
      {scratchLocation && !isRunning && (
        <Notice
          message={t('support.selfTest.filesRemain', { prefix: SCRATCH_PREFIX })}
          action={{ label: t('common.delete'), onPress: () => void selfTest.deleteScratchFiles() }}
        />
      )}
      <SummaryPanel results={results} isRunning={isRunning} />
      <Section>
        <Row
          icon="hard-drive"
          label={t('support.selfTest.location')}
          value={locationName}
          isDisabled={isRunning}
          onPress={showLocationMenu}
        />
      </Section>
      <Section title={t('support.group.guided')} footer={t('support.selfTest.guidedFooter')}>
        {CHECK_IDS_BY_GROUP.guided.map(renderRow)}
      </Section>
      <Section title={t('support.group.crypto')}>
        {CHECK_IDS_BY_GROUP.crypto.map(renderRow)}
      </Section>
      <Section title={t('support.group.storage')}>
        {CHECK_IDS_BY_GROUP.storage.map(renderRow)}
      </Section>
      <Section title={t('support.group.media')}>{CHECK_IDS_BY_GROUP.media.map(renderRow)}</Section>
    </Screen>
  );
}
