import { memo, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/primitives/Text';
import { clampNumber } from '../../../lib/numbers';
import type {
  ReadableBlock,
  StyledText,
  TableRowBlock,
  TextRange,
} from '../../../lib/reading/readable-document';
import { getColumnWidths, type TextMetrics } from '../../../lib/reading/table-layout';
import { colors, MONO_FONT_FAMILY } from '../../../theme';

const LIST_INDENT = 18;
const MAX_LIST_DEPTH = 5;

const spanStyles = StyleSheet.create({
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  code: { fontFamily: MONO_FONT_FAMILY, fontWeight: '400', backgroundColor: colors.dark.fill },
  match: { backgroundColor: colors.dark.accent, color: colors.dark.onAccent },
});

/** The spans inherit the size and colour of their block, which the kit's `Text` would reset. */
function renderSpans({ text, styleRanges = [] }: StyledText, match: TextRange | null): ReactNode {
  const ranges = [...styleRanges, ...(match ? [{ ...match, style: 'match' as const }] : [])];
  if (ranges.length === 0) return text;
  const boundaries = ranges.flatMap(({ start, end }) => [start, end]);
  const offsets = [...new Set([0, ...boundaries])]
    .filter((offset) => offset >= 0 && offset < text.length)
    .sort((left, right) => left - right);
  return offsets.map((offset, spanIndex) => {
    const styles = ranges
      .filter(({ start, end }) => start <= offset && offset < end)
      .map(({ style }) => style);
    return (
      <NativeText
        key={offset}
        testID={styles.includes('match') ? 'text-match' : undefined}
        style={styles.map((style) => spanStyles[style])}
      >
        {text.slice(offset, offsets[spanIndex + 1])}
      </NativeText>
    );
  });
}

interface BlockViewProps<Block = ReadableBlock> {
  readonly block: Block;
  readonly match: TextRange | null;
  readonly metrics: TextMetrics;
}

function TableRow({ block, match, metrics }: BlockViewProps<TableRowBlock>): ReactElement {
  const cells = block.text.split('\t');
  function getCellMatch(columnIndex: number): TextRange | null {
    if (!match) return null;
    const offset = cells.slice(0, columnIndex).join('').length + columnIndex;
    return { start: match.start - offset, end: match.end - offset };
  }
  return (
    <View
      className={`flex-row self-start border-b border-border ${block.isHeader ? 'mt-2 bg-fill' : ''}`}
    >
      {getColumnWidths(block.columnLengths, metrics).map((width, columnIndex) => (
        <Text
          key={columnIndex}
          variant="secondary"
          isBold={block.isHeader}
          className="p-2"
          style={{ width }}
        >
          {renderSpans({ text: cells[columnIndex] ?? '' }, getCellMatch(columnIndex))}
        </Text>
      ))}
    </View>
  );
}

function renderTextBlock(
  block: Exclude<ReadableBlock, TableRowBlock>,
  content: ReactNode,
): ReactElement {
  // Hebrew and Arabic paragraphs start at the right.
  const textProps = { style: { textAlign: 'auto' } } as const;
  switch (block.type) {
    case 'heading':
      return (
        <Text
          {...textProps}
          isBold={block.level > 2}
          role="heading"
          aria-level={clampNumber(block.level + 1, 2, 6)}
          variant={block.level <= 1 ? 'title' : block.level === 2 ? 'heading' : 'body'}
          className="pb-1 pt-4"
        >
          {content}
        </Text>
      );
    case 'paragraph':
      return (
        <Text {...textProps} className="py-1.5 leading-[26px]">
          {content}
        </Text>
      );
    case 'lines':
      // The space keeps the height of an empty last line.
      return (
        <Text {...textProps} className="leading-[26px]">
          {content}{' '}
        </Text>
      );
    case 'code':
      return (
        <Text isMono variant="footnote" className="bg-fill px-3 py-1.5">
          {content}
        </Text>
      );
    case 'quote':
      return (
        <View className="my-1.5 border-l-2 border-border-strong py-0.5 pl-3">
          <Text {...textProps} tone="secondary" className="leading-[26px]">
            {content}
          </Text>
        </View>
      );
    case 'listItem':
      return (
        <View
          className="flex-row gap-1.5 py-0.5"
          style={{ paddingLeft: Math.min(block.depth, MAX_LIST_DEPTH) * LIST_INDENT }}
        >
          <Text tone="secondary" className="min-w-4.5 leading-[26px]">
            {block.marker}
          </Text>
          <Text {...textProps} className="flex-1 leading-[26px]">
            {content}
          </Text>
        </View>
      );
    case 'rule':
      return <View className="my-3 h-px bg-border" />;
  }
}

export const BlockView = memo(function BlockView(props: BlockViewProps): ReactElement {
  const { block, match, metrics } = props;
  if (block.type === 'tableRow') return <TableRow {...props} block={block} />;
  return (
    <View style={{ width: metrics.textWidth }}>
      {renderTextBlock(block, renderSpans(block, match))}
    </View>
  );
});
