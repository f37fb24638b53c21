import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  AmountField,
  TextField,
  useAppForm,
  useDiscardGuard,
  useSubmit,
} from '../../components/form';
import { Button, Card, KeyValueRow, NotFoundState, Screen, Text } from '../../components/ui';
import { calculateCreditedPaise } from '../../lib/domain/balance';
import { formatRupees } from '../../lib/domain/money';
import { amountSchema, nameSchema, withMessage } from '../../lib/i18n/validation';
import { useServices } from '../../lib/services/ServicesContext';
import { useActions, useAppStore, useRecords } from '../../store/hooks';
import { useRequestId } from './useRequestId';

function CreditNoteForm({ invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { snackbar } = useServices();
  const { api, refresh } = useActions();
  const isOnline = useAppStore(({ sync }) => sync.isOnline);
  const id = useRequestId();
  const earlierNotes = useRecords()
    .listBy('creditNote', 'invoiceId', invoice.id)
    .filter((creditNote) => creditNote.id !== id);
  const creditedPaise = calculateCreditedPaise(earlierNotes);
  const maximumPaise = invoice.grandTotal - creditedPaise;
  const maximumMessage = withMessage('common.validation.tooLarge', {
    maximum: formatRupees(maximumPaise),
  });
  const form = useAppForm({
    schema: z.object({
      amountPaise: amountSchema.max(maximumPaise, maximumMessage),
      reason: nameSchema,
    }),
    defaultValues: { amountPaise: null, reason: '' },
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

/** Issues a credit note against an invoice. */
export function CreditNoteFormScreen({ route }) {
  const { t } = useTranslation();
  const invoice = useRecords().get('invoice', route.params.invoiceId);
  if (invoice) return <CreditNoteForm invoice={invoice} />;
  return (
    <Screen title={t('invoices.creditNote.title')}>
      <NotFoundState />
    </Screen>
  );
}
