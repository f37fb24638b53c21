import { useTranslation } from 'react-i18next';

import { BalanceRows } from '../../components/billing/BalanceRows';
import { useStatement } from '../../components/billing/useStatement';
import { DuplicateFoodNotice } from '../../components/catering/DuplicateFoodNotice';
import { TotalsSummary } from '../../components/lineItems/TotalsSummary';
import {
  Button,
  Card,
  EmptyState,
  NotFoundState,
  Notice,
  Screen,
  SectionHeader,
} from '../../components/ui';
import { calculateBalance, isBillCancelled } from '../../lib/domain/balance';
import { formatBookingTitle } from '../../lib/domain/bookings';
import { calculateBillTotals } from '../../lib/domain/invoice';
import { usePermissions } from '../../store/hooks';
import { DepositFields } from './DepositFields';
import { ExtrasField } from './ExtrasField';
import { PlateFields } from './PlateFields';
import { useClosingForm } from './useClosingForm';

function CloseEventForm({ statement }) {
  const { t } = useTranslation();
  const { can } = usePermissions();
  const { booking, customer, venue, payments } = statement.bill;
  const {
    form,
    values,
    loadedMeals,
    closedBill,
    canEditCharges,
    canSettleDeposit,
    submit,
    isSubmitting,
  } = useClosingForm(statement);
  const { control } = form;
  const totals = calculateBillTotals(closedBill);
  return (
    <Screen
      leading="close"
      title={t('invoices.closing.title')}
      subtitle={formatBookingTitle(t, booking, customer)}
      footer={
        <Button
          label={can('invoice.issue') ? t('invoices.closing.review') : t('common.save')}
          loading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <DuplicateFoodNotice bookingId={booking.id} />
      {!canEditCharges && (
        <Notice icon="information-outline" message={t('catering.managerCloses')} />
      )}
      {canEditCharges && (
        <PlateFields control={control} meals={loadedMeals} values={values.meals} />
      )}
      {canEditCharges && <ExtrasField control={control} venue={venue} />}
      {canSettleDeposit && (
        <DepositFields
          form={form}
          heldPaise={statement.balance.depositHeldPaise}
          duePaise={calculateBalance({ ...closedBill, payments, invoice: totals }).balancePaise}
          values={values}
        />
      )}
      <SectionHeader title={t('invoices.closing.finalBill')} />
      <Card>
        <TotalsSummary totals={totals} stateCode={venue.stateCode} chargesGst={venue.chargesGst} />
        {can('payment.read') && (
          <BalanceRows
            balance={calculateBalance({ ...closedBill, invoice: totals })}
            shownTotalPaise={totals.grandTotal}
          />
        )}
      </Card>
    </Screen>
  );
}

/** Settles a finished event: plates served, extras and the deposit, then on to the invoice. */
export function CloseEventScreen({ route }) {
  const { t } = useTranslation();
  const statement = useStatement(route.params.bookingId);
  if (statement && !isBillCancelled(statement.bill)) {
    return <CloseEventForm statement={statement} />;
  }
  return (
    <Screen title={t('invoices.closing.title')}>
      {statement ? (
        <EmptyState icon="calendar-remove-outline" title={t('errors.booking_cancelled')} />
      ) : (
        <NotFoundState />
      )}
    </Screen>
  );
}
