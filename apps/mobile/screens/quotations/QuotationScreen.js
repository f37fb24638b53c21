import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinFacts } from '../../components/bookings/bookingText';
import {
  DateField,
  TextField,
  useAppForm,
  useDiscardGuard,
  useSubmit,
} from '../../components/form';
import { ComponentsField } from '../../components/packages/ComponentsField';
import { QuotationChoices } from '../../components/quotations/QuotationChoices';
import { QuotationTotals } from '../../components/quotations/QuotationTotals';
import { useSharing } from '../../components/sharing/useSharing';
import { Button, NotFoundState, Row, Screen } from '../../components/ui';
import { buildQuotationDocument } from '../../lib/documents/quotationDocument';
import { formatDate } from '../../lib/domain/dateFormat';
import { formatRupees } from '../../lib/domain/money';
import { calculateInvoiceTotals } from '../../lib/domain/tax';
import { useServices } from '../../lib/services/ServicesContext';
import { selectBookingSlots } from '../../store/bookings';
import { selectQuotation } from '../../store/enquiries';
import { useActions, useRecords, useToday } from '../../store/hooks';
import { buildQuotationChanges, selectQuotationSupply } from '../../store/quotations';
import { buildQuotationValues, quotationSchema } from './quotationForm';

/** Prices an enquiry and sends the PDF. It holds no slot. */
export function QuotationScreen({ route }) {
  const { t } = useTranslation();
  const enquiry = useRecords().get('enquiry', route.params.enquiryId);
  if (enquiry) return <QuotationForm enquiry={enquiry} />;
  return (
    <Screen title={t('quotations.title')}>
      <NotFoundState />
    </Screen>
  );
}

function QuotationForm({ enquiry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { snackbar } = useServices();
  const { saveMutation } = useActions();
  const { sharePdf } = useSharing();
  const records = useRecords();
  const today = useToday();
  const venue = records.get('venue', enquiry.venueId);
  const customer = records.get('customer', enquiry.customerId);
  const quotation = selectQuotation(records, enquiry.id);
  const form = useAppForm({
    schema: quotationSchema,
    defaultValues: buildQuotationValues(records, { enquiry, quotation, today }),
  });
  const { control } = form;
  const [items, guests, discountPaise] = useWatch({
    control,
    name: ['items', 'guests', 'discountPaise'],
  });
  const supply = selectQuotationSupply(records, enquiry, { items, guests, discountPaise });
  useDiscardGuard(form);

  function shareQuotation(values) {
    const totals = calculateInvoiceTotals(supply);
    const pdf = buildQuotationDocument({
      enquiry: { ...enquiry, guests },
      quotation: values,
      slots: selectBookingSlots(records, values),
      quotedPackage: records.get('package', values.packageId),
      venue,
      customer,
      totals,
      today,
    });
    const message = t('quotations.message', {
      name: customer.name,
      venue: venue.name,
      total: formatRupees(totals.grandTotal),
      date: formatDate(t, values.validUntil),
    });
    return sharePdf(pdf, { phone: customer.phone, message });
  }

  const { submit, isSubmitting } = useSubmit(form, async (values, { shouldShare }) => {
    await saveMutation(buildQuotationChanges({ enquiry, quotation }, values));
    if (shouldShare) await shareQuotation(values);
    else snackbar.show(t('quotations.saved'));
    navigation.goBack();
  });

  return (
    <Screen
      title={t('quotations.title')}
      subtitle={joinFacts([enquiry.eventDate && formatDate(t, enquiry.eventDate), customer.name])}
      leading="close"
      footer={
        <Row wrap>
          <Button
            variant="secondary"
            style={styles.save}
            label={t('common.save')}
            onPress={() => submit({ shouldShare: false })}
          />
          <Button
            icon="whatsapp"
            style={styles.share}
            label={t('quotations.sharePdf')}
            loading={isSubmitting}
            onPress={() => submit({ shouldShare: true })}
          />
        </Row>
      }
    >
      <QuotationChoices form={form} enquiry={enquiry} />
      <ComponentsField
        control={control}
        name="items"
        venue={venue}
        guests={guests}
        emptyText={t('quotations.emptyItems')}
      />
      {items.length > 0 && <QuotationTotals form={form} supply={supply} venue={venue} />}
      <DateField
        control={control}
        name="validUntil"
        label={t('quotations.validUntil')}
        minimumDate={today}
        hint={
          quotation?.validUntil < today &&
          t('quotations.renewed', { date: formatDate(t, quotation.validUntil) })
        }
      />
      <TextField optional multiline control={control} name="terms" label={t('quotations.terms')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Save grows noticeably only when the buttons wrap and it has a line to itself.
  save: { flexGrow: 1 },
  share: { flexGrow: 100 },
});
