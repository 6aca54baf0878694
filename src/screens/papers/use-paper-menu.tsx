import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { useExport } from '../../components/items/use-export';
import { useItemActions } from '../../components/items/use-item-actions';
import { usePresentation } from '../../components/items/use-presentation';
import { useSheets } from '../../components/sheets/use-sheets';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import type { Item } from '../../lib/vault';
import { t } from '../../messages/translate';
import { CaptionField } from '../viewer/CaptionField';
import { usePaperActions } from './use-paper-actions';

/** Returns the function that opens a row's menu. */
export function usePaperMenu(): (item: Item) => void {
  const { showActions, showSheet } = useSheets();
  const { createShowAction } = usePresentation();
  const { exportItems } = useExport();
  const { deleteItems, renameItem } = useItemActions();
  const getPaperActions = usePaperActions();
  const viewOnlyMessage = useViewOnlyMessage();
  const isDisabled = !useIsWritable();

  function editNote(item: Item): void {
    void showSheet({ title: item.name }, (closeSheet) => (
      <View className="gap-4.5 px-6 py-2">
        <CaptionField item={item} />
        <Button label={t('common.done')} onPress={() => closeSheet(null)} />
      </View>
    ));
  }

  return (item) =>
    showActions({
      title: item.name,
      message: viewOnlyMessage ?? undefined,
      actions: [
        createShowAction([item]),
        { icon: 'share-2', label: t('common.export'), onPress: () => exportItems([item]) },
        ...getPaperActions(item),
        {
          icon: 'message-square',
          label: t('papers.menu.note'),
          isDisabled,
          onPress: () => editNote(item),
        },
        {
          icon: 'edit-2',
          label: t('common.rename'),
          isDisabled,
          onPress: () => void renameItem(item),
        },
        {
          icon: 'trash-2',
          label: t('common.delete'),
          isDisabled,
          isDestructive: true,
          onPress: () => void deleteItems([item]),
        },
      ],
    });
}
