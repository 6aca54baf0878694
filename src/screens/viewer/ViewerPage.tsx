import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/primitives/Icon';
import { KIND_ICONS } from '../../components/items/item-kinds';
import { PrivateImage } from '../../components/media/PrivateImage';
import { RotatedView } from '../../components/media/RotatedView';
import { Spinner } from '../../components/feedback/Spinner';
import { Text } from '../../components/primitives/Text';
import { UnavailableItem } from '../../components/media/UnavailableItem';
import { useIsScreenActive } from '../../hooks/navigation/use-is-screen-active';
import { useMediaUri } from '../../hooks/vault/use-media-uri';
import { useThumbnailUri } from '../../hooks/vault/use-thumbnail-uri';
import { getDocumentFormat } from '../../lib/documents/document-format';
import { formatBytes } from '../../messages/format';
import { t } from '../../messages/translate';
import type { Item } from '../../lib/vault';
import { isUnfinishedVideo } from '../../services/capture/describe-capture';
import { MediaProcessingError } from '../../services/media/media-error';
import { typeTileColors } from '../../theme';
import { TextContent } from '../papers/reader/TextContent';
import { AudioContent } from './AudioContent';
import type { OpenPageProps, PageProps } from './page-props';
import { PdfContent } from './PdfContent';
import { PhotoPage } from './PhotoPage';
import { useSlideStatus } from './use-slideshow';
import { VideoContent } from './VideoContent';

const UNFINISHED_VIDEO_ERROR = new MediaProcessingError({ code: 'videoUnfinished' });

function Poster({ item }: { readonly item: Item }): ReactElement {
  const thumbnailUri = useThumbnailUri(item.kind === 'video' ? item : undefined);
  if (item.kind === 'video') {
    return (
      <RotatedView rotation={item.rotation}>
        {thumbnailUri !== null && (
          <PrivateImage uri={thumbnailUri} contentFit="contain" style={StyleSheet.absoluteFill} />
        )}
      </RotatedView>
    );
  }
  return (
    <View className="absolute inset-0 items-center justify-center gap-1 px-9 pb-9">
      <View
        className="mb-3 h-24 w-24 items-center justify-center rounded-card"
        style={{ backgroundColor: typeTileColors[item.kind] }}
      >
        <Icon name={KIND_ICONS[item.kind]} size={40} tone="onMedia" />
      </View>
      <Text isBold numberOfLines={3} className="text-center">
        {item.name}
      </Text>
      <Text isMono variant="footnote" tone="secondary">
        {formatBytes(item.sizeBytes)}
      </Text>
    </View>
  );
}

/** Opens its item only while it is on screen, so paging stops a player and deletes a PDF's file. */
function OpenedPage({
  Content,
  ...props
}: PageProps & { readonly Content: ComponentType<OpenPageProps> }): ReactElement {
  const { item, isCurrent } = props;
  const [isUnsupported, setIsUnsupported] = useState(false);
  const isOpen = useIsScreenActive() && isCurrent;
  const { uri, error } = useMediaUri(isOpen ? item : null);
  if (isUnsupported && !isOpen) setIsUnsupported(false);
  const isUnavailable = error !== null || isUnsupported;
  useSlideStatus(props, isUnavailable ? 'still' : 'pending');

  if (isUnavailable) return <UnavailableItem {...props} error={error} />;
  return (
    <>
      {(uri === null || item.kind !== 'pdf') && <Poster item={item} />}
      {isOpen && uri === null && item.kind === 'pdf' && (
        <View className="absolute inset-x-0 bottom-1/4">
          <Spinner label={t('common.loading')} />
        </View>
      )}
      {uri !== null && (
        <Content {...props} uri={uri} onUnsupported={() => setIsUnsupported(true)} />
      )}
    </>
  );
}

export function ViewerPage(props: PageProps): ReactElement {
  switch (props.item.kind) {
    case 'photo':
      return <PhotoPage {...props} />;
    case 'video':
      return <OpenedPage {...props} Content={VideoContent} />;
    case 'audio':
      return <OpenedPage {...props} Content={AudioContent} />;
    case 'pdf':
      return <OpenedPage {...props} Content={PdfContent} />;
    case 'other': {
      const format = getDocumentFormat(props.item);
      if (format !== null && format !== 'pdf') {
        if (!props.isCurrent) return <Poster item={props.item} />;
        return <TextContent key={props.item.blobId + format} {...props} format={format} />;
      }
      const error = isUnfinishedVideo(props.item) ? UNFINISHED_VIDEO_ERROR : null;
      return <UnavailableItem {...props} error={error} />;
    }
  }
}
