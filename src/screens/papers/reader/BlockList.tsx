import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { ReadableBlock } from '../../../lib/reading/readable-document';
import { getCellLeft, getDocumentWidth } from '../../../lib/reading/table-layout';
import type { TextMatch } from '../../../lib/reading/text-finder';
import { t } from '../../../messages/translate';
import { BlockView } from './BlockView';

const SIDE_PADDING = 18;
/** About 80 characters. */
const MAX_TEXT_WIDTH = 680;
/** Leaves two lines above a match, and keeps it clear of the keyboard. */
const MATCH_TOP_OFFSET = 72;

interface BlockListProps {
  readonly blocks: readonly ReadableBlock[];
  /** Marked, and scrolled into view. */
  readonly match: TextMatch | null;
  readonly width: number;
  /** The space that the floating controls cover. */
  readonly paddingTop: number;
  readonly paddingBottom: number;
  /** Shown before and after the blocks. */
  readonly notice: ReactElement | null;
  /** Whether a sideways drag scrolls a wide table, and so must not change the item. */
  readonly onWideChange: (isWide: boolean) => void;
}

/** Mounts only the blocks near the viewport. */
export function BlockList(props: BlockListProps): ReactElement {
  const { blocks, match, width, paddingTop, paddingBottom, onWideChange } = props;
  const { fontScale } = useWindowDimensions();
  const listRef = useRef<FlashListRef<ReadableBlock>>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const textWidth = Math.min(width - 2 * SIDE_PADDING, MAX_TEXT_WIDTH);
  const metrics = useMemo(() => ({ textWidth, fontScale }), [textWidth, fontScale]);
  const documentWidth = useMemo(() => getDocumentWidth(blocks, metrics), [blocks, metrics]);
  const listWidth = Math.max(width, documentWidth + 2 * SIDE_PADDING);
  const paddingLeft = (listWidth - documentWidth) / 2;
  const isWide = listWidth > width + 1;

  useEffect(() => {
    onWideChange(isWide);
    return () => onWideChange(false);
  }, [isWide, onWideChange]);

  const revealMatch = useEffectEvent(({ textIndex, start }: TextMatch) => {
    const list = listRef.current;
    const layout = list?.getLayout(textIndex);
    if (!list || !layout || textIndex !== match?.textIndex) return;
    const block = blocks[textIndex]!;
    const fraction = block.type === 'tableRow' ? 0 : start / block.text.length;
    const matchTop = list.getFirstItemOffset() + layout.y + layout.height * fraction;
    const offset = Math.max(0, matchTop - paddingTop - MATCH_TOP_OFFSET);
    list.scrollToOffset({ offset, animated: false });
    scrollViewRef.current?.scrollTo({ x: getCellLeft(block, start, metrics), animated: false });
  });
  useEffect(() => {
    if (!match || !isLoaded) return;
    // A block's height is an estimate until the list has been there.
    void listRef.current
      ?.scrollToIndex({ index: match.textIndex, animated: false })
      .then(() => revealMatch(match));
  }, [isLoaded, match]);

  const notice = props.notice && (
    <View className="py-3" style={{ marginLeft: paddingLeft, width: textWidth }}>
      {props.notice}
    </View>
  );
  return (
    <ScrollView ref={scrollViewRef} horizontal scrollEnabled={isWide} className="flex-1">
      <View style={{ width: listWidth }}>
        <FlashList
          ref={listRef}
          role="document"
          aria-label={t('papers.reader.text')}
          tabIndex={0}
          data={blocks}
          getItemType={({ type }) => type}
          renderItem={({ item, index }) => (
            <View style={{ paddingLeft }}>
              <BlockView
                block={item}
                match={match?.textIndex === index ? match : null}
                metrics={metrics}
              />
            </View>
          )}
          ListHeaderComponent={notice}
          ListFooterComponent={notice}
          contentContainerStyle={{ paddingTop, paddingBottom }}
          maintainVisibleContentPosition={{ disabled: true }}
          onLoad={() => setIsLoaded(true)}
        />
      </View>
    </ScrollView>
  );
}
