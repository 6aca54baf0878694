import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { FloatingSurface } from '../../../components/layout/FloatingSurface';
import { Text } from '../../../components/primitives/Text';
import { Touchable } from '../../../components/primitives/Touchable';
import { useSheets } from '../../../components/sheets/use-sheets';
import { formatNumber } from '../../../messages/format';

interface PageStepperProps {
  readonly pageIndex: number;
  readonly pageCount: number;
  readonly onSelectPage: (pageIndex: number) => void;
  readonly onFind: () => void;
}

/** A PDF's arrows, its page number, which opens Go to page, and Find. */
export function PageStepper(props: PageStepperProps): ReactElement {
  const { pageIndex, pageCount, onSelectPage, onFind } = props;
  const { promptText } = useSheets();
  const pageText = `Page ${formatNumber(pageIndex + 1)} of ${formatNumber(pageCount)}`;

  async function promptPage(): Promise<void> {
    const text = await promptText({
      title: 'Go to page',
      label: 'Page number',
      placeholder: `1 to ${pageCount}`,
      inputMode: 'numeric',
      submitLabel: 'Go',
      validate(value) {
        const pageNumber = Number(value);
        const isValid = Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= pageCount;
        return isValid ? null : `Enter a page from 1 to ${pageCount}.`;
      },
    });
    if (text !== null) onSelectPage(Number(text) - 1);
  }

  return (
    <FloatingSurface shape="capsule" className="max-w-full flex-row items-center self-center">
      <IconButton
        variant="plain"
        icon="chevron-left"
        label="Previous page"
        isDisabled={pageIndex === 0}
        onPress={() => onSelectPage(pageIndex - 1)}
      />
      <Touchable
        aria-label={`${pageText}, go to page`}
        onPress={() => void promptPage()}
        className="min-h-11 shrink justify-center px-1"
      >
        <Text isMono aria-live="polite" variant="footnote" maxFontSizeMultiplier={1.4}>
          {pageText}
        </Text>
      </Touchable>
      <IconButton
        variant="plain"
        icon="chevron-right"
        label="Next page"
        isDisabled={pageIndex >= pageCount - 1}
        onPress={() => onSelectPage(pageIndex + 1)}
      />
      <View className="h-5 w-px bg-floating-border" />
      <IconButton variant="plain" icon="search" label="Find" onPress={onFind} />
    </FloatingSurface>
  );
}
