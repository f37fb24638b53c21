import { useTranslation } from 'react-i18next';

import { AmountField } from '../../components/form';
import { Card, IconTile, Row, Stack, Text } from '../../components/ui';
import { formatTimeRange } from '../../lib/domain/dateFormat';
import { getSlotIcon } from '../../lib/domain/slots';

/** The base rate of each slot. */
export function RatesStep({ form }) {
  const { t } = useTranslation();
  return form.getValues('slots').map((slot, slotIndex) => (
    <Card key={slot.start}>
      <Row gap="md">
        <IconTile icon={getSlotIcon(slot)} />
        <Stack grow gap="xs">
          <Text variant="section">{slot.label}</Text>
          <Text variant="caption">{formatTimeRange(t, slot.start, slot.end)}</Text>
        </Stack>
      </Row>
      <AmountField
        control={form.control}
        name={`slots.${slotIndex}.baseRatePaise`}
        label={t('setup.slotRate', { label: slot.label })}
      />
    </Card>
  ));
}
