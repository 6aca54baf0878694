import { useState, type ReactElement } from 'react';
import { useStore } from '../../hooks/app/use-store';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { isolateName } from '../../messages/format-name';
import { t } from '../../messages/translate';
import type { Source } from '../../lib/vault';
import { getSourceStatuses } from '../../services/sources/source-checks';
import { useSessionFlow } from '../backup/use-session-flow';
import { useStatusNotice, type StatusNotice } from '../status-notice';
import { importFromSource } from './source-flows';

function SourceNotice({ source }: { readonly source: Source }): null {
  const navigation = useVaultNavigation();
  const { startFlow } = useSessionFlow();
  const status = useStore(getSourceStatuses(useSession())).get(source.id);
  // Until the next unlock.
  const [isDismissed, setIsDismissed] = useState(false);

  function createNotice(): StatusNotice | null {
    // A card or drive that is not plugged in is nothing to report at every unlock.
    if (!status || isDismissed || status.failureCode === 'driveRemoved') return null;
    const shared = {
      urgency: 'newPhotos',
      dismissal: { label: t('common.notNow'), onPress: () => setIsDismissed(true) },
    } as const;
    const name = isolateName(source.name);
    if (status.failureCode) {
      const action = {
        label: t('sources.screen.title'),
        onPress: () => navigation.navigate('Sources'),
      };
      const message = t('sources.notice.unreadable', { name });
      return { ...shared, icon: 'alert-circle', message, action };
    }
    if (status.newCount === 0) return null;
    const onPress = (): void => startFlow((host) => importFromSource(host, source, 'new'));
    const message = t('sources.notice.newFiles', { name, count: status.newCount });
    return {
      ...shared,
      icon: 'smartphone',
      message,
      action: { label: t('common.import'), onPress },
    };
  }

  useStatusNotice(createNotice());
  return null;
}

export function SourceNotices(): ReactElement[] {
  const sources = useVaultIndex((index) => index.sources);
  if (!useIsWritable()) return [];
  return sources.map((source) => <SourceNotice key={source.id} source={source} />);
}
