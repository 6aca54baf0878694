import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import { describeSwapOutcome } from '../../messages/swap-messages';
import { t } from '../../messages/translate';
import { swapOutcome } from '../../services/swap/swap-outcome';
import { DamagedItemsSection } from '../check/DamagedItemsSection';
import { ResultSection } from '../check/ResultSection';
import { useLatestOperation } from '../check/use-latest-operation';
import { SwapStartScreen } from './SwapStartScreen';
import { SwapStepScreen } from './SwapStepScreen';
import { useSwapStatus } from './use-swap';

/** The swap as an unlocked vault shows it: its start, its current step or its result. */
export function SwapScreen(): ReactElement {
  const session = useSession();
  const navigation = useVaultNavigation();
  const { job } = useSwapStatus();
  const record = useLatestOperation(swapOutcome, ({ summary }) => summary.hasPassed);
  if (job)
    return <SwapStepScreen job={job} session={session} onCancelled={() => navigation.goBack()} />;
  if (!record?.outcome) return <SwapStartScreen />;

  const { hasPassed, damagedItems, folders } = record.outcome.summary;
  const { title, message, notes } = describeSwapOutcome(record.outcome);
  return (
    <Screen
      title={t('common.backup')}
      layout="grouped"
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <ResultSection hasPassed={hasPassed} label={title} description={message} notes={notes} />
      {damagedItems.length > 0 && (
        <DamagedItemsSection
          items={damagedItems}
          folders={folders}
          footer={t('swap.result.othersBackedUp')}
        />
      )}
    </Screen>
  );
}
