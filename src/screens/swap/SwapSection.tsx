import type { ReactElement } from 'react';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import { useLoadState } from '../../hooks/vault/use-load-state';
import type { SwapKind } from '../../lib/vault';
import { t } from '../../messages/translate';
import { useSwapStatus } from './use-swap';

interface SwapSectionProps {
  readonly kind: SwapKind;
  readonly isDisabled: boolean;
}

/** An unfinished swap is offered in every vault, so that it can be cancelled without its drives. */
export function SwapSection({ kind, isDisabled }: SwapSectionProps): ReactElement | null {
  const navigation = useVaultNavigation();
  const { job } = useSwapStatus();
  const isOnDrive = Boolean(useSession().source.location?.volumeId);
  const canStart = useLoadState() === 'loaded' && !isDisabled;
  if (!job && !isOnDrive) return null;
  return (
    <Section title={t('swap.section.title')}>
      <Row
        icon="repeat"
        iconTone={job ? 'accent' : undefined}
        label={t(`swap.kinds.${job?.kind ?? kind}.action`)}
        value={job ? t('swap.section.unfinished') : undefined}
        isDisabled={!job && !canStart}
        onPress={() => navigation.navigate('Swap')}
      />
    </Section>
  );
}
