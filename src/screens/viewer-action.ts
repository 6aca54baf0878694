import { StackActions } from '@react-navigation/native';
import type { ToastAction } from '../hooks/feedback/use-overlays';
import type { OutcomeHost } from './operation-view';

/** A card's action that opens an item, and so dismisses the outcome. */
export function createViewerAction(
  label: string,
  itemId: string,
  { navigation, dismissOutcome }: Pick<OutcomeHost, 'navigation' | 'dismissOutcome'>,
): ToastAction {
  function openViewer(): void {
    dismissOutcome();
    // The cards are outside the stack, so their `navigation` has no `push`.
    navigation.dispatch(
      StackActions.push('Viewer', { query: { type: 'ids', ids: [itemId] }, itemId }),
    );
  }
  return { label, onPress: openViewer };
}
