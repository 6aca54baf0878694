import { useState, type ReactElement } from 'react';
import { KIND_ICONS } from '../../components/items/item-kinds';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { formatDate, formatNumber } from '../../messages/format';
import { formatFolderPath } from '../../messages/format-name';
import { getFolderPath, type Folder, type Item } from '../../lib/vault';
import { t } from '../../messages/translate';
import { useDamagedItemActions } from './use-damaged-item-actions';

/** A failing drive can damage thousands of items, and these rows are not virtualized. */
const PAGE_ROW_COUNT = 50;

interface DamagedItemsSectionProps {
  readonly items: readonly Pick<Item, 'id' | 'kind' | 'name' | 'folderId' | 'timelineMs'>[];
  readonly folders: readonly Folder[];
  readonly footer: string;
}

export function DamagedItemsSection({
  items,
  folders,
  footer,
}: DamagedItemsSectionProps): ReactElement {
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const getPressHandler = useDamagedItemActions();
  return (
    <Section title={t('check.damagedItems.title')} footer={footer}>
      {items.slice(0, rowCount).map((item) => (
        <Row
          key={item.id}
          icon={KIND_ICONS[item.kind]}
          iconTone="danger"
          label={item.name}
          description={[
            formatFolderPath(getFolderPath(folders, item.folderId)),
            formatDate(item.timelineMs),
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={getPressHandler(item.id)}
        />
      ))}
      {items.length > rowCount && (
        <Row
          label={t('backup.actions.showMore')}
          value={formatNumber(items.length - rowCount)}
          isValueMono
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
