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
import type { LabelKey } from '../../messages/message-types';
import { formatPlace } from '../../messages/place-messages';
import { describeTextState } from '../../messages/text-messages';
import { t } from '../../messages/translate';
import { joinPhrases } from '../../messages/list-messages';
import { CameraSection } from './CameraSection';
import { CaptionField } from './CaptionField';
import { InfoSection } from './InfoSection';

const SOURCE_KEYS: Readonly<Partial<Record<Derivation, LabelKey>>> = {
  edit: 'viewer.source.edit',
  enhance: 'viewer.source.enhance',
  trace: 'viewer.source.trace',
};

const formatNames = (names: readonly string[]): string => joinPhrases(names.map(isolateName));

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
  const sourceKey = derivation && SOURCE_KEYS[derivation];
  const derivationLabel = sourceKey && t(sourceKey);
  const place = findPlace(item);
  const size = getDisplayedSize(item);

  return (
    <View className="gap-4.5 px-6 pt-2">
      <CaptionField item={item} />
      <InfoSection
        title={t('common.details')}
        facts={[
          { label: t('viewer.info.taken'), value: capturedAt && formatDateTime(item.timelineMs) },
          {
            label: t('viewer.info.expiryDate'),
            value: item.expiresOn && formatDate(parseISO(item.expiresOn)),
          },
          { label: t('viewer.info.place'), value: place && formatPlace(place) },
          { label: t('common.albums'), value: formatNames(albumNames) },
          {
            label: t('viewer.info.folder'),
            value: formatFolderPath(getFolderPath(folders, item.folderId)),
          },
          { label: t('viewer.info.keywords'), value: formatNames(item.keywords) },
          ...(derivationLabel && !source
            ? [{ label: derivationLabel, value: t('viewer.info.deletedSource') }]
            : []),
        ]}
      />
      <CameraSection itemId={item.id} />
      <InfoSection
        title={t('viewer.info.fileTitle')}
        facts={[
          { label: t('viewer.info.format'), value: item.mime, isMono: true },
          { label: t('viewer.info.size'), value: formatBytes(item.sizeBytes), isMono: true },
          {
            label: t('viewer.info.pages'),
            value: item.pageCount ? formatNumber(item.pageCount) : null,
            isMono: true,
          },
          { label: t('viewer.info.text'), value: describeTextState(item) },
          {
            label: t('viewer.info.dimensions'),
            value: size && `${size.width} × ${size.height}`,
            isMono: true,
          },
          {
            label: t('viewer.info.duration'),
            value: durationMs ? formatDuration(durationMs) : null,
            isMono: true,
          },
          { label: t('viewer.info.added'), value: formatDateTime(Date.parse(item.addedAt)) },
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
