import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Calendar } from '../../components/calendar/Calendar';
import { Text } from '../../components/primitives/Text';
import type { DateRange } from '../../lib/catalog/item-query';
import { t } from '../../messages/translate';
import { formatDateRange } from '../../messages/format';

interface DateRangeFormProps {
  readonly initialRange: DateRange | null;
  readonly onSubmit: (range: DateRange | null) => void;
}

export function DateRangeForm({ initialRange, onSubmit }: DateRangeFormProps): ReactElement {
  const [range, setRange] = useState(initialRange);
  const [firstDate, setFirstDate] = useState<string | null>(null);
  const rangeText = range ? formatDateRange(range) : t('search.dates.chooseFirst');

  function selectDate(date: string): void {
    const [startDate, endDate] = [firstDate ?? date, date].sort() as [string, string];
    setRange({ startDate, endDate });
    setFirstDate(firstDate === null ? date : null);
  }

  return (
    <View className="gap-2 pb-2">
      <Text aria-live="polite" variant="secondary" tone="secondary" className="px-6">
        {firstDate === null ? rangeText : t('search.dates.chooseLast', { date: rangeText })}
      </Text>
      <Calendar selectedRange={range} onSelectDate={selectDate} />
      <View className="flex-row flex-wrap gap-3 px-6">
        <Button
          variant="secondary"
          label={t('search.dates.clear')}
          className="grow"
          onPress={() => onSubmit(null)}
        />
        <Button
          label={t('search.dates.apply')}
          isDisabled={!range}
          className="grow"
          onPress={() => onSubmit(range)}
        />
      </View>
    </View>
  );
}
