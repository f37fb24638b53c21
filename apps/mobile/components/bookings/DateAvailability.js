import { useTranslation } from 'react-i18next';

import { selectSlotAvailability } from '../../store/calendar';
import { useRecords } from '../../store/hooks';
import { Pill, Row } from '../ui';

const STATE_STYLES = {
  free: { tone: 'success', icon: 'check' },
  tentative: { tone: 'warning', icon: 'timer-sand' },
  booked: { tone: 'danger', icon: 'close' },
};

/** Says for each slot of a venue whether it is free on `date`. */
export function DateAvailability({ date, venueId }) {
  const { t } = useTranslation();
  const records = useRecords();
  if (!date) return null;
  return (
    <Row wrap gap="xs">
      {selectSlotAvailability(records, venueId, date).map(({ slot, state }) => (
        <Pill
          key={slot.id}
          {...STATE_STYLES[state]}
          label={t(`calendar.slotStates.${state}`, { slot: slot.label })}
        />
      ))}
    </Row>
  );
}
