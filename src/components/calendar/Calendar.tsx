import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../hooks/app/use-locale';
import { formatCalendarDate } from '../../lib/catalog/calendar-date';
import type { DateRange } from '../../lib/catalog/item-query';
import {
  formatDate,
  formatMonth,
  formatMonthName,
  formatWeekdayInitial,
  formatYear,
} from '../../messages/format';
import { t } from '../../messages/translate';
import { Icon } from '../primitives/Icon';
import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { CalendarGrid, type CalendarCell } from './CalendarGrid';

const YEARS_PER_PAGE = 20;

interface CalendarPage {
  readonly title: string;
  /** What the arrows move by. */
  readonly stepMonthCount: number;
  readonly columnCount: number;
  readonly columnLabels?: readonly string[];
  readonly cells: readonly (CalendarCell | null)[];
}

interface CalendarProps {
  readonly selectedRange: DateRange | null;
  /** Receives `YYYY-MM-DD`. */
  readonly onSelectDate: (date: string) => void;
}

/** A month of days. Its title leads to a choice of year and then month, for distant dates. */
export function Calendar({ selectedRange, onSelectDate }: CalendarProps): ReactElement {
  const { firstWeekday } = useLocale();
  const [mode, setMode] = useState<'days' | 'months' | 'years'>('days');
  const [month, setMonth] = useState(() =>
    startOfMonth(selectedRange ? parseISO(selectedRange.startDate) : new Date()),
  );

  function createDayCell(dayIndex: number): CalendarCell {
    const day = set(month, { date: dayIndex + 1 });
    const date = formatCalendarDate(day);
    const { startDate = '', endDate = '' } = selectedRange ?? {};
    return {
      text: String(dayIndex + 1),
      label: formatDate(day),
      isSelected: date === startDate || date === endDate,
      isInRange: startDate < date && date < endDate,
      onPress: () => onSelectDate(date),
    };
  }

  function createPeriodCell(date: Date, nextMode: 'days' | 'months'): CalendarCell {
    const text = nextMode === 'days' ? formatMonthName(date) : formatYear(date);
    const onPress = (): void => {
      setMonth(date);
      setMode(nextMode);
    };
    return { text, label: text, isSelected: date.getTime() === month.getTime(), onPress };
  }

  function createPage(): CalendarPage {
    const year = month.getFullYear();
    if (mode === 'years') {
      const firstYear = year - ((year + YEARS_PER_PAGE / 2) % YEARS_PER_PAGE);
      return {
        title: `${firstYear}–${firstYear + YEARS_PER_PAGE - 1}`,
        stepMonthCount: YEARS_PER_PAGE * 12,
        columnCount: 4,
        cells: Array.from({ length: YEARS_PER_PAGE }, (_, index) =>
          createPeriodCell(set(month, { year: firstYear + index }), 'months'),
        ),
      };
    }
    if (mode === 'months') {
      const cells = Array.from({ length: 12 }, (_, index) =>
        createPeriodCell(set(month, { month: index }), 'days'),
      );
      return { title: formatYear(month), stepMonthCount: 12, columnCount: 3, cells };
    }
    const leadingDayCount = (month.getDay() - firstWeekday + 7) % 7;
    const cells = [
      ...Array.from({ length: leadingDayCount }, () => null),
      ...Array.from({ length: getDaysInMonth(month) }, (_, index) => createDayCell(index)),
    ];
    return {
      title: formatMonth(month),
      stepMonthCount: 1,
      columnCount: 7,
      columnLabels: Array.from({ length: 7 }, (_, index) =>
        formatWeekdayInitial(addDays(month, index - leadingDayCount)),
      ),
      cells,
    };
  }

  const { title, stepMonthCount, columnCount, columnLabels = [], cells } = createPage();
  return (
    <View className="px-3">
      <View className="flex-row items-center">
        <Touchable
          aria-label={t(mode === 'days' ? 'calendar.chooseYear' : 'calendar.showDays', {
            period: title,
          })}
          onPress={() => setMode(mode === 'days' ? 'years' : 'days')}
          className="min-h-11 flex-1 flex-row items-center gap-1 px-3"
        >
          <Text isBold className="shrink">
            {title}
          </Text>
          <Icon name={mode === 'days' ? 'chevron-down' : 'chevron-up'} size={18} tone="secondary" />
        </Touchable>
        {[-1, 1].map((direction) => (
          <IconButton
            key={direction}
            variant="plain"
            icon={direction < 0 ? 'chevron-left' : 'chevron-right'}
            label={direction < 0 ? t(`calendar.previous.${mode}`) : t(`calendar.next.${mode}`)}
            onPress={() => setMonth(addMonths(month, direction * stepMonthCount))}
          />
        ))}
      </View>
      <CalendarGrid cells={cells} columnCount={columnCount} columnLabels={columnLabels} />
    </View>
  );
}
