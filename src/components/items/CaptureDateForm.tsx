import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatCalendarDate } from '../../lib/catalog/calendar-date';
import { t } from '../../messages/translate';
import { formatDateRange } from '../../messages/format';
import type { Item } from '../../lib/vault';
import type { CaptureDate } from '../../services/catalog/item-operations';
import { Button } from '../controls/Button';
import { Calendar } from '../calendar/Calendar';
import { Text } from '../primitives/Text';
import { TextField } from '../forms/TextField';

/** The separator is optional, because Android's numeric keypad has no colon. */
const TIME_PATTERN = /^([01]?\d|2[0-3])[:.,\- ]?([0-5]\d)$/;

interface CaptureDateFormProps {
  readonly items: readonly Item[];
  readonly onClose: (captureDate: CaptureDate | null) => void;
}

export function CaptureDateForm({ items, onClose }: CaptureDateFormProps): ReactElement {
  const { timelineMs } = items[0]!;
  const initialTimeText = format(timelineMs, 'HH:mm');
  const [date, setDate] = useState(formatCalendarDate(timelineMs));
  const [timeText, setTimeText] = useState(initialTimeText);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const selectedRange = { startDate: date, endDate: date };
  const dateText = formatDateRange(selectedRange);

  function submitDate(): void {
    if (timeText === initialTimeText) return onClose({ date, time: null });
    const [, hours, minutes] = TIME_PATTERN.exec(timeText.trim()) ?? [];
    if (hours) onClose({ date, time: `${hours.padStart(2, '0')}:${minutes}:00` });
    else setErrorMessage(t('items.dateForm.invalidTime'));
  }

  return (
    <View className="gap-2 pb-2">
      <Text aria-live="polite" variant="secondary" tone="secondary" className="px-6">
        {items.length > 1
          ? t('items.dateForm.summary', { date: dateText, count: items.length })
          : dateText}
      </Text>
      {/* Above the calendar, where the keyboard cannot cover it. */}
      {items.length === 1 && (
        <TextField
          selectTextOnFocus
          label={t('items.dateForm.timeLabel')}
          inputMode="decimal"
          className="px-6"
          value={timeText}
          errorMessage={errorMessage}
          onSubmitEditing={submitDate}
          onChangeText={(text) => {
            setTimeText(text);
            setErrorMessage(null);
          }}
        />
      )}
      <Calendar selectedRange={selectedRange} onSelectDate={setDate} />
      <View className="flex-row flex-wrap gap-3 px-6">
        <Button
          variant="secondary"
          label={t('common.cancel')}
          className="grow"
          onPress={() => onClose(null)}
        />
        <Button label={t('common.save')} className="grow" onPress={submitDate} />
      </View>
    </View>
  );
}
