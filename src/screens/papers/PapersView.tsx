import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ItemCollection } from '../../components/items/ItemCollection';

interface PapersViewProps {
  readonly header: ReactNode;
  readonly floatingAction: ReactNode;
}

export function PapersView(props: PapersViewProps): ReactElement {
  return (
    <ItemCollection
      {...props}
      hasStatusLine
      query={{ type: 'search', text: '', filters: ['documents'], dateRange: null }}
      emptyState={<EmptyState icon="file-text" title="No papers" />}
    />
  );
}
