import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/Text';

interface SectionProps {
  readonly title?: string;
  readonly footer?: string;
  /** A separator is drawn between direct children. */
  readonly children: ReactNode;
}

/** A grouped card of `Row`s under an uppercase label. */
export function Section({ title, footer, children }: SectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title ? (
        <Text role="heading" aria-level={2} variant="label" tone="secondary" className="px-4.5">
          {title}
        </Text>
      ) : null}
      <View className="overflow-hidden rounded-card bg-surface">
        {rows.map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer ? (
        <Text variant="footnote" tone="secondary" className="px-4.5">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

export function Separator(): ReactElement {
  return <View className="ml-4.5 bg-border" style={{ height: StyleSheet.hairlineWidth }} />;
}
