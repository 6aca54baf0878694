import { createContext } from 'react';
import type { Platform } from '../../ports/platform';
import { useRequiredContext } from './use-required-context';

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}
