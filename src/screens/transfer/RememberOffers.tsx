import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { useToast } from '../../hooks/feedback/use-toast';
import { useSession } from '../../hooks/session/use-session';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useVaultState } from '../../hooks/vault/use-vault-state';
import { isolateName } from '../../messages/format-name';
import { t } from '../../messages/translate';
import type { ImportJob, TrackedDirectory } from '../../services/import/import-job';
import { findSource, rememberDirectory } from '../../services/sources/source-operations';

interface RememberOfferProps {
  readonly job: ImportJob;
  readonly tracked: TrackedDirectory;
}

function RememberOffer({ job, tracked }: RememberOfferProps): ReactElement | null {
  const session = useSession();
  const { showError } = useToast();
  const isSource = useVaultState((vault) => findSource(vault, tracked.directory) !== undefined);
  const [wasSource] = useState(isSource);
  const name = isolateName(tracked.directory.name);

  if (wasSource) return null;
  if (isSource) return <Notice variant="success" message={t('sources.remember.done', { name })} />;
  return (
    <Notice
      icon="folder-plus"
      message={t('sources.remember.offer', { name })}
      action={{
        label: t('sources.remember.accept'),
        onPress: () => void rememberDirectory(session, tracked, job).catch(showError),
      }}
    />
  );
}

/** Offers to make each directory of an import a source. */
export function RememberOffers({ job }: { readonly job: ImportJob }): ReactElement[] {
  useSyncExternalStore(job.subscribe, () => job.trackedDirectories.size);
  const isLoaded = useLoadState() === 'loaded';
  if (!useIsWritable() || !isLoaded) return [];
  return [...job.trackedDirectories.values()].map((tracked) => (
    <RememberOffer key={tracked.sourceId} job={job} tracked={tracked} />
  ));
}
