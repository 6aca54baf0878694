import { usePlatform } from '../../hooks/use-platform';
import { useSession } from '../../hooks/use-session';
import {
  getImportController,
  type ImportController,
} from '../../services/import/import-controller';

export function useImportController(): ImportController {
  return getImportController(usePlatform(), useSession());
}
