import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import type { OriginalFilter } from '../../services/sources/select-originals';
import { ChoiceRow } from '../settings/ChoiceRow';

const AGE_LABELS: Readonly<Record<number, string>> = {
  0: 'Any age',
  7: '1 week',
  30: '1 month',
  91: '3 months',
  365: '1 year',
};

interface OriginalFiltersProps {
  readonly filter: OriginalFilter;
  readonly onChange: (filter: OriginalFilter) => void;
}

export function OriginalFilters({ filter, onChange }: OriginalFiltersProps): ReactElement {
  return (
    <Section>
      <ChoiceRow
        icon="calendar"
        label="Older than"
        value={filter.minAgeDays}
        options={Object.keys(AGE_LABELS).map(Number)}
        optionLabels={AGE_LABELS}
        onChange={(minAgeDays) => Promise.resolve(onChange({ ...filter, minAgeDays }))}
      />
      <SwitchRow
        icon="heart"
        label="Keep favourites"
        isOn={filter.keepsFavorites}
        onChange={(keepsFavorites) => onChange({ ...filter, keepsFavorites })}
      />
      <SwitchRow
        icon="archive"
        label="Only with a verified backup"
        isOn={filter.requiresBackup}
        onChange={(requiresBackup) => onChange({ ...filter, requiresBackup })}
      />
    </Section>
  );
}
