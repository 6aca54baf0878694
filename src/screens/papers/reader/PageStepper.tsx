import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { FloatingSurface } from '../../../components/layout/FloatingSurface';
import { Text } from '../../../components/primitives/Text';
import { Touchable } from '../../../components/primitives/Touchable';
import { useSheets } from '../../../components/sheets/use-sheets';
import { t } from '../../../messages/translate';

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
  const position = { pageNumber: pageIndex + 1, pageCount };

  async function promptPage(): Promise<void> {
    // Without grouping, as it is typed.
    const range = { pageCount: String(pageCount) };
    const text = await promptText({
      title: t('papers.reader.goToPage'),
      label: t('papers.reader.pageNumber'),
      placeholder: t('papers.reader.pageRange', range),
      inputMode: 'numeric',
      submitLabel: t('papers.reader.go'),
      validate(value) {
        const pageNumber = Number(value);
        const isValid = Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= pageCount;
        return isValid ? null : t('papers.reader.invalidPage', range);
      },
    });
    if (text !== null) onSelectPage(Number(text) - 1);
  }

  return (
    <FloatingSurface shape="capsule" className="max-w-full flex-row items-center self-center">
      <IconButton
        variant="plain"
        icon="chevron-left"
        label={t('papers.reader.previousPage')}
        isDisabled={pageIndex === 0}
        onPress={() => onSelectPage(pageIndex - 1)}
      />
      <Touchable
        aria-label={t('papers.reader.pageButton', position)}
        onPress={() => void promptPage()}
        className="min-h-11 shrink justify-center px-1"
      >
        <Text isMono aria-live="polite" variant="footnote" maxFontSizeMultiplier={1.4}>
          {t('papers.reader.pagePosition', position)}
        </Text>
      </Touchable>
      <IconButton
        variant="plain"
        icon="chevron-right"
        label={t('papers.reader.nextPage')}
        isDisabled={pageIndex >= pageCount - 1}
        onPress={() => onSelectPage(pageIndex + 1)}
      />
      <View className="h-5 w-px bg-floating-border" />
      <IconButton variant="plain" icon="search" label={t('papers.find.title')} onPress={onFind} />
    </FloatingSurface>
  );
}
