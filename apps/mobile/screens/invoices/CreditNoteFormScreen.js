import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useStatement } from '../../components/billing/useStatement';
import {
  AmountField,
  TextField,
  useAppForm,
  useDiscardGuard,
  useSubmit,
} from '../../components/form';
import {
  Button,
  Card,
  EmptyState,
  KeyValueRow,
  NotFoundState,
  Screen,
  Text,
} from '../../components/ui';
import { calculateCreditedPaise } from '../../lib/domain/balance';
import { calculateOverbilledPaise } from '../../lib/domain/invoice';
import { formatRupees } from '../../lib/domain/money';
import { amountSchema, nameSchema, withMessage } from '../../lib/i18n/validation';
import { useServices } from '../../lib/services/ServicesContext';
import { useActions, useAppStore, useRecords } from '../../store/hooks';
import { useRequestId } from './useRequestId';

function CreditNoteForm({ bill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { snackbar } = useServices();
  const { api, refresh } = useActions();
  const isOnline = useAppStore(({ sync }) => sync.isOnline);
  const id = useRequestId();
  const { invoice } = bill;
  const earlierNotes = bill.creditNotes.filter((creditNote) => creditNote.id !== id);
  const creditedPaise = calculateCreditedPaise(earlierNotes);
  const maximumPaise = invoice.grandTotal - creditedPaise;
  const maximumMessage = withMessage('common.validation.tooLarge', {
    maximum: formatRupees(maximumPaise),
  });
  const overbilledPaise = calculateOverbilledPaise(bill);
  const form = useAppForm({
    schema: z.object({
      amountPaise: amountSchema.max(maximumPaise, maximumMessage),
      reason: nameSchema,
    }),
    defaultValues: { amountPaise: overbilledPaise > 0 ? overbilledPaise : null, reason: '' },
  });
  useDiscardGuard(form);
  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    const { number } = await api.invoices.issueCreditNote({ id, invoiceId: invoice.id, ...values });
    await refresh();
    snackbar.show(t('invoices.creditNote.issued', { number }));
    navigation.goBack();
  });

  return (
    <Screen
      leading="close"
      title={t('invoices.creditNote.title')}
      subtitle={invoice.recipient.name}
      footer={
        <>
          {!isOnline && (
            <Text variant="caption" align="center">
              {t('invoices.needsConnection')}
            </Text>
          )}
          <Button label={t('invoices.creditNote.issue')} loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <Text color="secondaryText">{t('invoices.creditNote.message')}</Text>
      <Card>
        <KeyValueRow
          label={t('invoices.numbered', { number: invoice.number })}
          value={formatRupees(invoice.grandTotal)}
        />
        {creditedPaise > 0 && (
          <KeyValueRow label={t('items.totals.credited')} value={formatRupees(-creditedPaise)} />
        )}
      </Card>
      <AmountField
        control={form.control}
        name="amountPaise"
        label={invoice.supplier.chargesGst ? t('invoices.creditNote.amount') : t('payments.amount')}
      />
      <TextField control={form.control} name="reason" label={t('payments.reason')} />
    </Screen>
  );
}

/** Issues a credit note against an invoice, by default for what it bills above its booking. */
export function CreditNoteFormScreen({ route }) {
  const { t } = useTranslation();
  const invoice = useRecords().get('invoice', route.params.invoiceId);
  const bill = useStatement(invoice?.bookingId)?.bill;
  if (bill && invoice.status === 'issued') return <CreditNoteForm bill={bill} />;
  return (
    <Screen title={t('invoices.creditNote.title')}>
      {bill ? <EmptyState icon="cancel" title={t('invoices.void.title')} /> : <NotFoundState />}
    </Screen>
  );
}
