import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../../components/form';
import { Button, Stack } from '../../../components/ui';
import { formatDateRange } from '../../../lib/domain/dateFormat';
import { useServices } from '../../../lib/services/ServicesContext';
import { selectBlockSeries } from '../../../store/blocks';
import { buildCancelChanges } from '../../../store/bookingChanges';
import { useActions, useRecords, useToday } from '../../../store/hooks';

/** Frees the date of `block`, or every remaining date of the series that it belongs to. */
export function UnblockButtons({ block }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { saveMutation } = useActions();
  const { snackbar } = useServices();
  const series = selectBlockSeries(useRecords(), block).filter(({ date }) => date >= today);
  const dates = formatDateRange(t, series[0].date, series[series.length - 1].date);

  const removeBlocks = useAsyncAction(async (blocks) => {
    await saveMutation(buildCancelChanges(blocks));
    snackbar.show(t('bookings.block.removed'));
    navigation.goBack();
  });

  return (
    <Stack gap="sm">
      {series.length > 1 && (
        <Button
          variant="secondary"
          label={t('bookings.block.removeAll', { dates })}
          onPress={() => removeBlocks.run(series)}
        />
      )}
      <Button label={t('bookings.block.remove')} onPress={() => removeBlocks.run([block])} />
    </Stack>
  );
}
