import type { ReactElement } from 'react';
import { Text } from '../../../components/primitives/Text';
import type { Tone } from '../../../components/primitives/tone';
import { useHasLargeText } from '../../../hooks/layout/use-has-large-text';

interface ExcerptProps {
  /** From `getExcerpt`. */
  readonly parts: readonly [prefix: string, match: string, suffix: string];
  readonly tone?: Tone;
  readonly className?: string;
}

/** A line of a paper with its match marked. Large text needs more lines to reach the match. */
export function Excerpt({ parts: [prefix, match, suffix], ...props }: ExcerptProps): ReactElement {
  return (
    <Text {...props} variant="footnote" numberOfLines={useHasLargeText() ? 3 : 2}>
      {prefix}
      <Text variant="footnote" tone="onAccent" className="bg-accent">
        {match}
      </Text>
      {suffix}
    </Text>
  );
}
