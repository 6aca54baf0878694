import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '../../components/controls/Chip';
import { CardsSpacer } from '../../components/feedback/CardsSpacer';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Text } from '../../components/primitives/Text';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { createErrorRecorder } from '../../lib/error-log';
import { findFrequentTowns } from '../../lib/places/frequent-places';
import { getCatalog } from '../../services/catalog/session-catalog';
import { FaceButton } from '../tools/faces/FaceButton';
import { usePeople } from '../tools/faces/use-people';
import { t } from '../../messages/translate';

const MAX_SUGGESTION_COUNT = 12;

function useFrequentTowns(): readonly string[] {
  const session = useSession();
  const loadState = useLoadState();
  const [towns, setTowns] = useState<readonly string[]>([]);
  useEffect(() => {
    findFrequentTowns(getCatalog(session).getTimeline(null), session.signal).then(
      setTowns,
      createErrorRecorder('findFrequentTowns'),
    );
  }, [loadState, session]);
  return towns;
}

interface GroupProps {
  readonly title: string;
  readonly children: readonly ReactNode[];
}

function Group({ title, children }: GroupProps): ReactElement | null {
  if (children.length === 0) return null;
  return (
    <View role="group" aria-label={title} className="gap-1">
      <Text role="heading" aria-level={2} variant="label" tone="secondary">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}

/** What an empty Search shows: the vault's people, places and albums. */
export function SearchSuggestions({
  onSearch,
}: {
  readonly onSearch: (text: string) => void;
}): ReactElement {
  const navigation = useVaultNavigation();
  const paddingBottom = useSafeAreaInsets().bottom + 24;
  const people = usePeople().filter(({ photoCount }) => photoCount > 0);
  const towns = useFrequentTowns();
  const albums = useVaultIndex((index) => index.albums);
  if (people.length + towns.length + albums.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('search.suggestions.emptyTitle')}
        message={t('search.suggestions.hint')}
      />
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      <View className="gap-4.5 px-4 pt-3" style={{ paddingBottom }}>
        <Group title={t('search.suggestions.people')}>
          {people.slice(0, MAX_SUGGESTION_COUNT).map(({ person, coverFace }) => (
            <FaceButton
              key={person.id}
              face={coverFace}
              caption={person.name}
              onPress={() => navigation.navigate('PersonPhotos', { personId: person.id })}
            />
          ))}
        </Group>
        <Group title={t('search.suggestions.places')}>
          {towns.slice(0, MAX_SUGGESTION_COUNT).map((town) => (
            <Chip key={town} icon="map-pin" label={town} onPress={() => onSearch(town)} />
          ))}
        </Group>
        <Group title={t('common.albums')}>
          {albums
            .slice(-MAX_SUGGESTION_COUNT)
            .reverse()
            .map(({ id, name }) => (
              <Chip
                key={id}
                icon="book-open"
                label={name}
                onPress={() => navigation.navigate('Album', { albumId: id })}
              />
            ))}
        </Group>
        <Text variant="footnote" tone="secondary">
          {t('search.suggestions.hint')}
        </Text>
        <CardsSpacer />
      </View>
    </ScrollView>
  );
}
