import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardsSpacer } from '../../../components/feedback/CardsSpacer';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { IconButton } from '../../../components/controls/IconButton';
import { LoadStateGate } from '../../../components/items/LoadStateGate';
import { ViewOnlyNotice } from '../../../components/items/ViewOnlyNotice';
import { LoadingState } from '../../../components/feedback/LoadingState';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import { Section, Separator } from '../../../components/layout/Section';
import type { VaultScreenProps } from '../../../hooks/navigation/use-vault-navigation';
import type { PersonSummary } from '../../../lib/catalog/people/people';
import { t } from '../../../messages/translate';
import { PersonRow } from './PersonRow';
import { usePeople, useUnnamedFaces } from './use-people';
import { usePersonMenu } from './use-person-menu';

export function PeopleScreen({ navigation }: VaultScreenProps<'People'>): ReactElement {
  const people = usePeople();
  const unnamedCount = useUnnamedFaces().length;
  const showPersonMenu = usePersonMenu();
  const paddingBottom = useSafeAreaInsets().bottom + 96;
  const openFindFaces = (): void => navigation.navigate('FindFaces');

  function renderRow(summary: PersonSummary, index: number): ReactElement {
    const { person } = summary;
    const topClass = index === 0 ? 'rounded-t-card' : '';
    const bottomClass = index === people.length - 1 ? 'rounded-b-card' : '';
    return (
      <View className={`overflow-hidden bg-surface ${topClass} ${bottomClass}`}>
        {index > 0 && <Separator />}
        <PersonRow
          summary={summary}
          imageSize={56}
          onPress={() => navigation.navigate('PersonPhotos', { personId: person.id })}
          trailing={
            <IconButton
              variant="plain"
              tone="secondary"
              icon="more-horizontal"
              label={t('people.list.options', { name: person.name })}
              onPress={() => showPersonMenu(person)}
            />
          }
        />
      </View>
    );
  }

  const header = (
    <View className="pb-4.5 pt-2">
      <Section>
        <Row
          icon="user-plus"
          label={t('people.find.title')}
          value={
            unnamedCount > 0 ? t('people.list.unnamedCount', { count: unnamedCount }) : undefined
          }
          onPress={openFindFaces}
        />
      </Section>
    </View>
  );

  return (
    <Screen title={t('people.list.title')} isGrouped>
      <ViewOnlyNotice className="mx-4 mb-2" />
      <LoadStateGate placeholder={<LoadingState label={t('people.list.loading')} />}>
        {people.length > 0 ? (
          <FlashList
            data={people}
            keyExtractor={({ person }) => person.id}
            renderItem={({ item, index }) => renderRow(item, index)}
            ListHeaderComponent={header}
            ListFooterComponent={CardsSpacer}
            contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
            maintainVisibleContentPosition={{ disabled: true }}
          />
        ) : (
          <EmptyState
            icon="users"
            title={t('people.list.emptyTitle')}
            message={t('people.list.emptyMessage')}
            actions={[{ label: t('people.find.title'), onPress: openFindFaces }]}
          />
        )}
      </LoadStateGate>
    </Screen>
  );
}
