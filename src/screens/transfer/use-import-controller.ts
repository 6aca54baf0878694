import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import {
  getImportController,
  type ImportController,
} from '../../services/import/import-controller';

export function useImportController(): ImportController {
  return getImportController(usePlatform(), useSession());
}
