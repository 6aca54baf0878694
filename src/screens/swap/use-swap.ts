import { usePlatform } from '../../hooks/app/use-platform';
import { useStore } from '../../hooks/app/use-store';
import {
  getSwapController,
  type SwapController,
  type SwapStatus,
} from '../../services/swap/swap-controller';

export function useSwapController(): SwapController {
  return getSwapController(usePlatform());
}

export function useSwapStatus(): SwapStatus {
  return useStore(useSwapController().status);
}
