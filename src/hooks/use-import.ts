import { useMemo } from 'react';
import { startImport } from '../services/import/start-import';
import { usePlatform } from './use-platform';
import { useSession } from './use-session';
import { useToast } from './use-toast';

/** Each opens the system's picker, and then the Import screen. */
interface ImportActions {
  readonly importFiles: (folderId: string | null) => void;
  readonly importDirectory: (folderId: string | null) => void;
}

export function useImport(): ImportActions {
  const platform = usePlatform();
  const session = useSession();
  const { showError } = useToast();

  return useMemo(() => {
    async function importFiles(folderId: string | null): Promise<void> {
      const files = await session.runSystemUi(() => platform.filePicker.pickFiles());
      if (files.length > 0) await startImport(platform, session, { folderId, files });
    }

    async function importDirectory(folderId: string | null): Promise<void> {
      const directory = await session.runSystemUi(() => platform.filePicker.pickDirectory());
      if (directory) await startImport(platform, session, { folderId, directories: [directory] });
    }

    return {
      importFiles: (folderId) => void importFiles(folderId).catch(showError),
      importDirectory: (folderId) => void importDirectory(folderId).catch(showError),
    };
  }, [platform, session, showError]);
}
