import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { PrivateImage } from '../../components/media/PrivateImage';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { t } from '../../messages/translate';
import type { ScanDraft, ScanPage } from '../../services/scan/scan-draft';
import { usePagePreview } from './use-page-preview';

const THUMBNAIL_SIZE = { width: 48, height: 64 };
const CELL_WIDTH = THUMBNAIL_SIZE.width + 8;

interface PageThumbnailProps {
  readonly draft: ScanDraft;
  readonly pageIndex: number;
  readonly label: string;
  readonly isSelected?: boolean;
  readonly onPress: () => void;
}

export function PageThumbnail(props: PageThumbnailProps): ReactElement {
  const { draft, pageIndex, label, isSelected, onPress } = props;
  const { image, error } = usePagePreview(draft.id, draft.pages[pageIndex]!, 'thumbnail');
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      onPress={() => onPress()}
      className={`items-center justify-center overflow-hidden rounded-control border-2 bg-surface ${isSelected ? 'border-accent' : 'border-border'}`}
      style={THUMBNAIL_SIZE}
    >
      {image && (
        <PrivateImage uri={image.uri} contentFit="contain" style={StyleSheet.absoluteFill} />
      )}
      {error !== null && <Icon name="alert-triangle" tone="danger" size={18} />}
      <View
        className={`absolute bottom-0 right-0 rounded-tl-control px-1 ${isSelected ? 'bg-accent' : 'bg-border'}`}
      >
        <Text
          isMono
          variant="caption"
          tone={isSelected ? 'onAccent' : 'primary'}
          maxFontSizeMultiplier={1.2}
        >
          {pageIndex + 1}
        </Text>
      </View>
    </Touchable>
  );
}

interface PageStripProps {
  readonly draft: ScanDraft;
  readonly pageIndex: number;
  readonly onSelect: (pageIndex: number) => void;
}

/** Renders only the thumbnails near the viewport, since each one decodes a whole photo. */
export function PageStrip({ draft, pageIndex, onSelect }: PageStripProps): ReactElement {
  const listRef = useRef<FlatList<ScanPage>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: Math.max(0, pageIndex - 2) * CELL_WIDTH });
  }, [pageIndex]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={draft.pages}
      extraData={pageIndex}
      keyExtractor={({ id }) => id}
      getItemLayout={(_, index) => ({ index, length: CELL_WIDTH, offset: index * CELL_WIDTH })}
      initialNumToRender={6}
      windowSize={2}
      showsHorizontalScrollIndicator={false}
      renderItem={({ index }) => (
        <View style={{ width: CELL_WIDTH }}>
          <PageThumbnail
            draft={draft}
            pageIndex={index}
            label={t('scan.review.page', { pageNumber: index + 1 })}
            isSelected={index === pageIndex}
            onPress={() => onSelect(index)}
          />
        </View>
      )}
    />
  );
}
