import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/primitives/Text';

interface InfoFact {
  readonly label: string;
  /** Null or empty omits the fact. */
  readonly value: string | null;
  readonly isMono?: boolean;
}

interface InfoSectionProps {
  readonly title: string;
  readonly facts: readonly InfoFact[];
}

/** Renders nothing if no fact has a value. */
export function InfoSection({ title, facts }: InfoSectionProps): ReactElement | null {
  const knownFacts = facts.filter(({ value }) => value);
  if (knownFacts.length === 0) return null;
  return (
    <View>
      <Text role="heading" aria-level={2} variant="label" tone="secondary" className="pb-2">
        {title}
      </Text>
      {knownFacts.map(({ label, value, isMono }) => (
        <View
          key={label}
          accessible
          className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-0.5 border-border py-2.5"
          style={{ borderTopWidth: StyleSheet.hairlineWidth }}
        >
          <Text variant="secondary" tone="secondary">
            {label}
          </Text>
          <Text variant={isMono ? 'footnote' : 'secondary'} isMono={isMono} className="max-w-full">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
