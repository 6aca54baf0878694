import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { t } from '../../messages/translate';
import type { OriginalFilter } from '../../services/sources/select-originals';
import { ChoiceRow } from '../settings/ChoiceRow';

interface OriginalFiltersProps {
  readonly filter: OriginalFilter;
  readonly onChange: (filter: OriginalFilter) => void;
}

export function OriginalFilters({ filter, onChange }: OriginalFiltersProps): ReactElement {
  const ageLabels: Readonly<Record<number, string>> = {
    0: t('sources.filters.anyAge'),
    7: t('sources.filters.oneWeek'),
    30: t('sources.filters.oneMonth'),
    91: t('sources.filters.threeMonths'),
    365: t('sources.filters.oneYear'),
  };
  return (
    <Section>
      <ChoiceRow
        icon="calendar"
        label={t('sources.filters.minAge')}
        value={filter.minAgeDays}
        options={Object.keys(ageLabels).map(Number)}
        optionLabels={ageLabels}
        onChange={(minAgeDays) => Promise.resolve(onChange({ ...filter, minAgeDays }))}
      />
      <SwitchRow
        icon="heart"
        label={t('sources.filters.keepFavorites')}
        isOn={filter.keepsFavorites}
        onChange={(keepsFavorites) => onChange({ ...filter, keepsFavorites })}
      />
      <SwitchRow
        icon="archive"
        label={t('sources.filters.requireBackup')}
        isOn={filter.requiresBackup}
        onChange={(requiresBackup) => onChange({ ...filter, requiresBackup })}
      />
    </Section>
  );
}
