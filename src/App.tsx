import type { ReactElement } from 'react';
import { ThemeScope } from './components/ThemeScope';
import './global.css';
import { PlatformContext } from './hooks/use-platform';
import type { Platform } from './ports/platform';

export function App({ platform }: { readonly platform: Platform }): ReactElement {
  return (
    <PlatformContext value={platform}>
      <ThemeScope colorScheme="light" />
    </PlatformContext>
  );
}
