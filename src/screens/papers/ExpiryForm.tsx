import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar } from '../../components/calendar/Calendar';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/primitives/Text';
import { EXPIRY_NOTICE_DAYS } from '../../lib/catalog/papers/expiry';
import { formatDate } from '../../messages/format';
import type { Item } from '../../lib/vault';
import { t } from '../../messages/translate';

interface ExpiryFormProps {
  readonly item: Item;
  /** Null if cancelled. */
  readonly onClose: (patch: Pick<Item, 'expiresOn'> | null) => void;
}

export function ExpiryForm({ item, onClose }: ExpiryFormProps): ReactElement {
  const [date, setDate] = useState(item.expiresOn);
  const hasStoredDate = item.expiresOn !== null;
  return (
    <View className="gap-2 pb-2">
      <Text aria-live="polite" variant="secondary" tone="secondary" className="px-6">
        {date === null
          ? t('papers.expiry.hint', { count: EXPIRY_NOTICE_DAYS })
          : formatDate(parseISO(date))}
      </Text>
      <Calendar
        selectedRange={date === null ? null : { startDate: date, endDate: date }}
        onSelectDate={setDate}
      />
      <View className="flex-row flex-wrap gap-3 px-6">
        <Button
          variant="secondary"
          label={hasStoredDate ? t('papers.expiry.remove') : t('common.cancel')}
          className="grow"
          onPress={() => onClose(hasStoredDate ? { expiresOn: null } : null)}
        />
        <Button
          label={t('common.save')}
          isDisabled={date === null}
          className="grow"
          onPress={() => onClose({ expiresOn: date })}
        />
      </View>
    </View>
  );
}
