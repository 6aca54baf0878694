import type { ReactElement } from 'react';
import type { IconName } from '../../components/primitives/Icon';
import { Row } from '../../components/layout/Row';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';

interface ChoiceRowProps<Value extends string | number> {
  readonly icon: IconName;
  readonly label: string;
  readonly message?: string;
  readonly value: Value;
  readonly options: readonly Value[];
  readonly optionLabels: Readonly<Record<Value, string>>;
  readonly onChange: (value: Value) => Promise<void>;
}

/** A row that opens a sheet with a single choice. */
export function ChoiceRow<Value extends string | number>({
  icon,
  label,
  message,
  value,
  options,
  optionLabels,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const { showActions } = useSheets();
  const { showError } = useToast();
  const actions = options.map((option) => ({
    label: optionLabels[option],
    isSelected: option === value,
    onPress: () => void onChange(option).catch(showError),
  }));
  return (
    <Row
      icon={icon}
      label={label}
      value={optionLabels[value]}
      onPress={() => showActions({ title: label, message, actions })}
    />
  );
}
