import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { Icon } from '../../components/primitives/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { PrivateTextInput } from '../../components/forms/PrivateTextInput';
import { Screen } from '../../components/layout/Screen';
import { useLocale } from '../../hooks/app/use-locale';
import type { VaultScreenProps } from '../../hooks/navigation/use-vault-navigation';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import type { SearchFilter } from '../../lib/catalog/item-query';
import type { SearchQuery } from '../../lib/catalog/search/search-criteria';
import { MAX_ITEM_NAME_LENGTH } from '../../lib/vault';
import { getCatalog } from '../../services/catalog/session-catalog';
import { getPaperSearch } from '../../services/text/paper-search';
import { DateRangeForm } from './DateRangeForm';
import { SEARCH_FIELD_CLASS } from './SearchButton';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';
import { t } from '../../messages/translate';
import { formatDateRange } from '../../messages/format';
import { useHasLargeText } from '../../hooks/layout/use-has-large-text';

const EMPTY_QUERY: SearchQuery = { type: 'search', text: '', filters: [], dateRange: null };

const FILTERS: readonly SearchFilter[] = ['photos', 'videos', 'documents', 'audio', 'favorites'];

function isEmptyQuery({ text, filters, dateRange }: SearchQuery): boolean {
  return text.trim() === '' && filters.length === 0 && !dateRange;
}

export function SearchScreen({ route: { params } }: VaultScreenProps<'Search'>): ReactElement {
  const session = useSession();
  const { language } = useLocale();
  const loadState = useLoadState();
  const hasLargeText = useHasLargeText();
  const { showSheet } = useSheets();
  const { showError } = useToast();
  const [query, setQuery] = useState<SearchQuery>({
    ...EMPTY_QUERY,
    filters: params ? [params.filter] : [],
  });
  const deferredQuery = useDeferredValue(
    useMemo(() => ({ ...query, language }), [language, query]),
  );
  const { text, filters, dateRange } = query;
  const updateQuery = (patch: Partial<SearchQuery>): void =>
    setQuery((currentQuery) => ({ ...currentQuery, ...patch }));

  useEffect(() => {
    if (loadState !== 'loaded') return;
    getCatalog(session).getItemSearch().buildBlocks(session.signal, language).catch(showError);
    getPaperSearch(session).startLoading();
  }, [language, loadState, session, showError]);

  function toggleFilter(filter: SearchFilter): void {
    const otherFilters = filters.filter((otherFilter) => otherFilter !== filter);
    updateQuery({ filters: filters.includes(filter) ? otherFilters : [...filters, filter] });
  }

  function pickDateRange(): void {
    Keyboard.dismiss();
    void showSheet({ title: t('search.dates.title') }, (closeSheet) => (
      <DateRangeForm
        initialRange={dateRange}
        onSubmit={(range) => {
          updateQuery({ dateRange: range });
          closeSheet(null);
        }}
      />
    ));
  }

  return (
    <Screen title={t('search.field.title')}>
      <View className={SEARCH_FIELD_CLASS}>
        <Icon name="search" size={18} tone="secondary" />
        <PrivateTextInput
          autoFocus
          role="searchbox"
          aria-label={t('search.field.title')}
          autoCapitalize="none"
          enterKeyHint="search"
          maxLength={MAX_ITEM_NAME_LENGTH}
          placeholder={t(hasLargeText ? 'search.field.title' : 'search.field.placeholder')}
          value={text}
          onChangeText={(nextText) => updateQuery({ text: nextText })}
          className="flex-1 p-0"
        />
        {text !== '' && (
          <IconButton
            icon="x"
            label={t('search.field.clear')}
            variant="plain"
            tone="secondary"
            onPress={() => updateQuery({ text: '' })}
          />
        )}
      </View>
      <View>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4 pt-1"
        >
          <Chip
            icon="calendar"
            label={dateRange ? formatDateRange(dateRange) : t('search.dates.title')}
            isSelected={dateRange !== null}
            onPress={pickDateRange}
          />
          {FILTERS.map((filter) => (
            <Chip
              key={filter}
              label={t(`search.filters.${filter}`)}
              isSelected={filters.includes(filter)}
              onPress={() => toggleFilter(filter)}
            />
          ))}
        </ScrollView>
      </View>
      {isEmptyQuery(deferredQuery) ? (
        <SearchSuggestions onSearch={(name) => updateQuery({ text: `${name} ` })} />
      ) : (
        <SearchResults query={deferredQuery} />
      )}
    </Screen>
  );
}
