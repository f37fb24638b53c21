import { useTranslation } from 'react-i18next';

import { OptionPicker, Text } from '../../components/ui';
import { formatEventType } from '../../lib/domain/bookings';
import { formatDate } from '../../lib/domain/dateFormat';

/** Asks whether an action is for all `functions` or only `booking`, and passes them to `onSelect`. */
export function FunctionScopePicker({ title, hint, booking, functions, onSelect, onClose }) {
  const { t } = useTranslation();
  const event = formatEventType(t, booking.eventType);
  return (
    <OptionPicker
      title={title}
      options={[
        {
          value: 'all',
          label: t('bookings.functions.all', { total: functions.length }),
          icon: 'calendar-multiple',
          description: functions.map(({ eventType }) => formatEventType(t, eventType)).join(', '),
        },
        {
          value: 'one',
          label: t('bookings.functions.only', { event }),
          icon: 'calendar-blank',
          description: formatDate(t, booking.date),
        },
      ]}
      onSelect={(scope) => onSelect(scope === 'all' ? functions : [booking])}
      onClose={onClose}
    >
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </OptionPicker>
  );
}
