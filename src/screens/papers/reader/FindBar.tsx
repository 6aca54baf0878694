import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { PrivateTextInput } from '../../../components/forms/PrivateTextInput';
import { Text } from '../../../components/primitives/Text';
import { useHasLargeText } from '../../../hooks/layout/use-has-large-text';
import { useBackButton } from '../../../hooks/navigation/use-back-button';
import {
  getExcerpt,
  MAX_MATCH_COUNT,
  TextFinder,
  type TextMatch,
} from '../../../lib/reading/text-finder';
import { findErrorMessage } from '../../../messages/error-message';
import { t } from '../../../messages/translate';
import { Excerpt } from './Excerpt';
import { useLoadedValue } from './use-loaded-value';

const MAX_QUERY_LENGTH = 200;

interface FindBarProps {
  /** The text of each page or block. */
  readonly loadTexts: (signal: AbortSignal) => Promise<readonly string[]> | readonly string[];
  /** Whether the document has text that `loadTexts` lacks. */
  readonly isPartial: boolean;
  /** For a PDF, whose view cannot mark a match: the bar shows its line. */
  readonly hasExcerpt: boolean;
  readonly onSelectMatch: (match: TextMatch | null) => void;
  readonly onOpenChange: (isOpen: boolean) => void;
  readonly onClose: () => void;
}

/** Takes the place of the Viewer's controls, which the keyboard leaves no room for. */
export function FindBar(props: FindBarProps): ReactElement {
  const { loadTexts, isPartial, hasExcerpt, onOpenChange, onClose } = props;
  const hasLargeText = useHasLargeText();
  const [query, setQuery] = useState('');
  const [matchIndex, setMatchIndex] = useState(0);
  const { value: finder, error } = useLoadedValue(async (signal) =>
    TextFinder.createFinder(await loadTexts(signal), signal),
  );
  const matches = useMemo(() => finder?.findMatches(query) ?? [], [finder, query]);
  const match = useMemo(
    () => (finder && matches[matchIndex] ? finder.locateMatch(matches[matchIndex]) : null),
    [finder, matches, matchIndex],
  );
  const reportMatch = useEffectEvent(props.onSelectMatch);
  useEffect(() => {
    reportMatch(match);
  }, [match]);
  useEffect(() => {
    onOpenChange(true);
    return () => onOpenChange(false);
  }, [onOpenChange]);
  useBackButton(onClose);

  function stepMatch(step: -1 | 1): void {
    if (matches.length === 0) return;
    Keyboard.dismiss();
    setMatchIndex((matchIndex + step + matches.length) % matches.length);
    // The only match may have been scrolled away.
    if (matches.length === 1) props.onSelectMatch(match);
  }

  function getStatusText(): string {
    if (error !== null) return findErrorMessage(error) ?? t('papers.find.unreadable');
    if (!finder) return t('papers.find.loading');
    if (!finder.texts.some((text) => /\S/.test(text))) return t('papers.find.noText');
    if (query.trim() === '') return '';
    if (!match) return isPartial ? t('papers.find.noMatchesInPart') : t('papers.find.noMatches');
    const position = { matchNumber: matchIndex + 1, matchCount: matches.length };
    return matches.length === MAX_MATCH_COUNT
      ? t('papers.find.positionInFirst', position)
      : t('papers.find.position', position);
  }

  const excerpt =
    hasExcerpt && finder && match && getExcerpt(finder.texts[match.textIndex]!, match);
  return (
    <View testID="find-bar" className="gap-1 px-3 pb-1.5 pt-2">
      <View className="flex-row items-center gap-2">
        <IconButton variant="floating" icon="x" label={t('papers.find.close')} onPress={onClose} />
        <View className="flex-1 flex-row items-center rounded-full border border-border-strong bg-surface pl-4">
          <PrivateTextInput
            autoFocus
            aria-label={t('papers.find.field')}
            placeholder={t('papers.find.title')}
            enterKeyHint="search"
            autoCapitalize="none"
            maxLength={MAX_QUERY_LENGTH}
            className="flex-1"
            value={query}
            onChangeText={(text) => {
              setQuery(text);
              setMatchIndex(0);
            }}
          />
          {([-1, 1] as const).map((step) => (
            <IconButton
              key={step}
              variant="plain"
              icon={step < 0 ? 'chevron-up' : 'chevron-down'}
              label={step < 0 ? t('papers.find.previous') : t('papers.find.next')}
              isDisabled={!match}
              onPress={() => stepMatch(step)}
            />
          ))}
        </View>
      </View>
      <View
        aria-live="polite"
        className={`min-h-6 px-1 ${hasLargeText ? '' : 'flex-row items-center gap-3'}`}
      >
        <Text variant="footnote" tone="secondary" className="shrink">
          {getStatusText()}
        </Text>
        {excerpt && <Excerpt parts={excerpt} className={hasLargeText ? '' : 'flex-1'} />}
      </View>
    </View>
  );
}
