import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { Row } from '../../components/layout/Row';
import { useItem } from '../../hooks/vault/use-item';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { getItemAlbums } from '../../lib/catalog/albums';
import { getDisplayedSize } from '../../lib/media/rotation';
import { findPlace } from '../../lib/places/find-place';
import {
  formatBytes,
  formatDate,
  formatDateTime,
  formatDuration,
  formatNumber,
} from '../../messages/format';
import { formatFolderPath, isolateName } from '../../messages/format-name';
import { getFolderPath, type Derivation, type Item } from '../../lib/vault';
import { formatPlace } from '../../messages/place-messages';
import { describeTextState } from '../../messages/text-messages';
import { CameraSection } from './CameraSection';
import { CaptionField } from './CaptionField';
import { InfoSection } from './InfoSection';

const DERIVATION_LABELS: Readonly<Record<Derivation, string>> = {
  edit: 'Edited from',
  enhance: 'Enhanced from',
  trace: 'Traced from',
};

const formatNames = (names: readonly string[]): string => names.map(isolateName).join(', ');

interface ItemInfoProps {
  readonly item: Item;
  readonly onOpenSource: (source: Item) => void;
}

export function ItemInfo({ item, onOpenSource }: ItemInfoProps): ReactElement {
  const { capturedAt, durationMs, derivation } = item;
  const folders = useVaultIndex((index) => index.folders);
  const albums = useVaultIndex((index) => index.albums);
  const albumNames = getItemAlbums(albums, item).map(({ name }) => name);
  const source = useItem(item.derivedFromId);
  const derivationLabel = derivation && DERIVATION_LABELS[derivation];
  const place = findPlace(item);
  const size = getDisplayedSize(item);

  return (
    <View className="gap-4.5 px-6 pt-2">
      <CaptionField item={item} />
      <InfoSection
        title="Details"
        facts={[
          { label: 'Taken', value: capturedAt && formatDateTime(item.timelineMs) },
          { label: 'Expiry date', value: item.expiresOn && formatDate(parseISO(item.expiresOn)) },
          { label: 'Place', value: place && formatPlace(place) },
          { label: 'Albums', value: formatNames(albumNames) },
          { label: 'Folder', value: formatFolderPath(getFolderPath(folders, item.folderId)) },
          { label: 'Keywords', value: formatNames(item.keywords) },
          ...(derivationLabel && !source
            ? [{ label: derivationLabel, value: 'A deleted photo' }]
            : []),
        ]}
      />
      <CameraSection itemId={item.id} />
      <InfoSection
        title="File"
        facts={[
          { label: 'Format', value: item.mime, isMono: true },
          { label: 'Size', value: formatBytes(item.sizeBytes), isMono: true },
          {
            label: 'Pages',
            value: item.pageCount ? formatNumber(item.pageCount) : null,
            isMono: true,
          },
          { label: 'Text', value: describeTextState(item) },
          { label: 'Dimensions', value: size && `${size.width} × ${size.height}`, isMono: true },
          { label: 'Length', value: durationMs ? formatDuration(durationMs) : null, isMono: true },
          { label: 'Added', value: formatDateTime(Date.parse(item.addedAt)) },
        ]}
      />
      {derivationLabel && source && (
        <View className="overflow-hidden rounded-tile bg-fill">
          <Row
            label={derivationLabel}
            description={source.name}
            leading={
              <View className="overflow-hidden rounded-control">
                <ItemThumbnail item={source} size={44} hasBadges={false} />
              </View>
            }
            onPress={() => onOpenSource(source)}
          />
        </View>
      )}
    </View>
  );
}
