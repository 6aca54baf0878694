import type { ReactElement } from 'react';
import { Chip } from '../../../components/controls/Chip';
import { IconButton } from '../../../components/controls/IconButton';
import { useHasLargeText } from '../../../hooks/layout/use-has-large-text';
import { t } from '../../../messages/translate';

interface ModeSwitchProps {
  readonly isCropping: boolean;
  readonly onChange: (isCropping: boolean) => void;
}

/** Large chips would take two more rows from the photo, so one button then opens the other mode. */
export function ModeSwitch({ isCropping, onChange }: ModeSwitchProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const adjustAction = {
    icon: 'sliders',
    label: t('enhance.editor.adjust'),
    onPress: () => onChange(false),
  } as const;
  const cropAction = {
    icon: 'crop',
    label: t('enhance.editor.crop'),
    onPress: () => onChange(true),
  } as const;
  if (hasLargeText) return <IconButton {...(isCropping ? adjustAction : cropAction)} />;
  return (
    <>
      <Chip {...adjustAction} isSelected={!isCropping} />
      <Chip {...cropAction} isSelected={isCropping} />
    </>
  );
}
