import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DishesField } from '../../components/catering/DishesField';
import { IncludedFood } from '../../components/catering/IncludedFood';
import { PlateFields } from '../../components/catering/PlateFields';
import { PlateRateFields } from '../../components/catering/PlateRateFields';
import { PreferenceFields } from '../../components/catering/PreferenceFields';
import {
  AmountFooter,
  RemovalButton,
  useAppForm,
  useDiscardGuard,
  useSubmit,
} from '../../components/form';
import { EmptyState, NotFoundState, NotPermittedState, Screen } from '../../components/ui';
import { formatBookingTitle } from '../../lib/domain/bookings';
import { canEditCatering, countBilledPlates } from '../../lib/domain/catering';
import { groupDigits } from '../../lib/domain/money';
import { useServices } from '../../lib/services/ServicesContext';
import {
  buildCateringChanges,
  buildCateringRemoval,
  selectCateringOrder,
  selectFoodLines,
} from '../../store/catering';
import { useActions, usePermissions, useRecords } from '../../store/hooks';
import { buildCateringValues, cateringSchema } from './cateringForm';

/** Takes or edits the food order of one function. */
export function CateringOrderScreen({ route }) {
  const { t } = useTranslation();
  const { can } = usePermissions();
  const booking = useRecords().get('booking', route.params.bookingId);
  if (booking && canEditCatering(booking, can)) return <CateringOrderForm booking={booking} />;
  return (
    <Screen title={t('catering.title')}>
      <UnavailableState booking={booking} />
    </Screen>
  );
}

function UnavailableState({ booking }) {
  const { t } = useTranslation();
  if (!booking) return <NotFoundState />;
  if (booking.status !== 'cancelled') return <NotPermittedState />;
  return <EmptyState icon="calendar-remove-outline" title={t('errors.booking_cancelled')} />;
}

function CateringOrderForm({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { snackbar } = useServices();
  const { saveMutation } = useActions();
  const records = useRecords();
  const [order] = useState(() => selectCateringOrder(records, booking.id));
  const foodLines = selectFoodLines(records, booking);
  const form = useAppForm({
    schema: cateringSchema,
    defaultValues: buildCateringValues({ booking, order, ...foodLines }),
  });
  const values = useWatch({ control: form.control });
  const billedPlates = countBilledPlates(values) ?? 0;
  const chargesGst = records.get('venue', booking.venueId)?.chargesGst !== false;
  useDiscardGuard(form);

  const { submit, isSubmitting } = useSubmit(form, async ({ isCharged, ...fields }) => {
    const plateRatePaise = isCharged ? fields.plateRatePaise : null;
    await saveMutation(
      buildCateringChanges(records, { booking, order }, { ...fields, plateRatePaise }),
    );
    snackbar.show(t('common.saved'));
    navigation.goBack();
  });

  return (
    <Screen
      title={t('catering.title')}
      subtitle={formatBookingTitle(t, booking, records.get('customer', booking.customerId))}
      leading="close"
      footer={
        <AmountFooter
          amountLabel={
            chargesGst
              ? t('catering.charge', { count: billedPlates, plates: groupDigits(billedPlates) })
              : t('items.amount')
          }
          amountPaise={values.isCharged ? billedPlates * values.plateRatePaise : 0}
          label={t('catering.save')}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <PlateFields form={form} />
      <DishesField
        control={form.control}
        name="items"
        venueId={booking.venueId}
        isAllVeg={values.plates === values.vegPlates}
      />
      <IncludedFood control={form.control} {...foodLines} />
      <PlateRateFields form={form} isNewOrder={!order} />
      <PreferenceFields form={form} />
      {order && (
        <RemovalButton
          form={form}
          label={t('catering.delete')}
          title={t('catering.deleteTitle')}
          message={
            foodLines.orderLine ? t('catering.deleteMessage') : t('catering.deleteUnbilledMessage')
          }
          buildChanges={() => buildCateringRemoval(records, order)}
        />
      )}
    </Screen>
  );
}
