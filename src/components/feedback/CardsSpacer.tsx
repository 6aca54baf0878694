import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from '../../hooks/app/use-store';
import { useOverlays } from '../../hooks/feedback/use-overlays';

/** Ends scrolling content, so that its last row can pass the activity cards. */
export function CardsSpacer(): ReactElement {
  return <View style={{ height: useStore(useOverlays().cardsHeight) }} />;
}
