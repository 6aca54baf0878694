import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsLandscape } from '../../hooks/layout/use-is-landscape';
import type { GalleryView } from '../../hooks/navigation/use-vault-navigation';
import { OnThisDayCard } from './OnThisDayCard';
import { SearchButton } from './SearchButton';
import { StatusLine } from './StatusLine';
import { ViewChips } from './ViewChips';

interface SearchRowProps {
  readonly view: GalleryView;
  readonly className: string;
}

export function SearchRow({ view, className }: SearchRowProps): ReactElement {
  return (
    <View className={`flex-row items-center gap-2 ${className}`}>
      {/* Papers is shown at counters, so neither it nor its Search has a photo. */}
      <SearchButton filter={view.type === 'papers' ? 'documents' : undefined} />
      {view.type !== 'papers' && <OnThisDayCard />}
    </View>
  );
}

interface GalleryHeaderProps {
  readonly view: GalleryView;
  readonly hasItems: boolean;
  /** Whether the search row is beside the title instead. */
  readonly isWide: boolean;
  readonly onSelectView: (view: GalleryView) => void;
}

/** What scrolls with the Gallery's items, above them. */
export function GalleryHeader(props: GalleryHeaderProps): ReactElement {
  const { view, hasItems, isWide, onSelectView } = props;
  const isOneRow = useIsLandscape() && isWide;
  return (
    <View className={isOneRow ? 'flex-row items-center' : 'gap-0.5'}>
      {hasItems && !isWide && <SearchRow view={view} className="px-4 pt-0.5" />}
      <View className={isOneRow ? 'flex-1' : ''}>
        <ViewChips view={view} hasItems={hasItems} onSelect={onSelectView} />
      </View>
      <StatusLine className={isOneRow ? 'ml-3 mr-4 w-1/2 max-w-[400px]' : '-mt-0.5 px-4'} />
    </View>
  );
}
