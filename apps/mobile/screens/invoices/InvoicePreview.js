import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DuplicateFoodNotice } from '../../components/catering/DuplicateFoodNotice';
import { Field } from '../../components/form';
import { Chip, ChipGroup, ChipRow, Notice, OverflowMenu, Screen } from '../../components/ui';
import { calculateBalance, calculateOpeningPaise } from '../../lib/domain/balance';
import { listMissingDetails } from '../../lib/domain/invoice';
import { usePermissions, useRecords } from '../../store/hooks';
import { selectInvoiceDraft } from '../../store/invoices';
import { CustomerBillingSheet } from './CustomerBillingSheet';
import { ImportedTotalNotice } from './ImportedTotalNotice';
import { InvoiceCard } from './InvoiceCard';
import { IssueFooter } from './IssueFooter';
import { NothingToInvoice } from './NothingToInvoice';

/** The invoice as it would be issued now, with the choices and details that are still open. */
export function InvoicePreview({ bill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const canIssue = usePermissions().can('invoice.issue');
  const [chosenStateCode, setChosenStateCode] = useState();
  const [isEditingCustomer, setIsEditingCustomer] = useState(false);
  const { venue, customer } = bill;
  const stateCodes = [...new Set([customer.stateCode, venue.stateCode])];
  const draft = selectInvoiceDraft(
    records,
    bill,
    stateCodes.find((code) => code === chosenStateCode),
  );
  if (draft.lines.length === 0) return <NothingToInvoice bill={bill} />;

  const missingDetails = canIssue ? listMissingDetails(draft) : [];
  const editVenue = () => navigation.navigate('BillingDetails', { venueId: venue.id });
  const editCustomer = () => setIsEditingCustomer(true);
  const menuItems = [
    { label: t('invoices.details.title'), icon: 'storefront-outline', onPress: editVenue },
    { label: t('invoices.customerDetails'), icon: 'account-edit-outline', onPress: editCustomer },
  ];
  return (
    <Screen
      refreshable
      title={t('invoices.title')}
      actions={canIssue && <OverflowMenu items={menuItems} />}
      footer={canIssue && <IssueFooter bill={bill} draft={draft} />}
    >
      <DuplicateFoodNotice bookingId={bill.booking.id} />
      {calculateOpeningPaise(bill) > 0 && <ImportedTotalNotice bill={bill} />}
      {missingDetails.length > 0 && (
        <Notice tone="warning" title={t('invoices.missing.title')}>
          <ChipRow>
            {missingDetails.map((detail) => (
              <Chip
                key={detail}
                icon="plus"
                label={t(`invoices.missing.${detail}`)}
                onPress={detail === 'recipientAddress' ? editCustomer : editVenue}
              />
            ))}
          </ChipRow>
        </Notice>
      )}
      {canIssue && venue.chargesGst && stateCodes.length > 1 && (
        <Field label={t('invoices.placeOfSupply')} hint={t('invoices.placeOfSupplyHint')}>
          <ChipGroup
            options={stateCodes.map((code) => ({ value: code, label: t(`states.${code}`) }))}
            value={draft.placeOfSupply}
            onChange={setChosenStateCode}
          />
        </Field>
      )}
      <InvoiceCard invoice={draft} balance={calculateBalance({ ...bill, invoice: draft })} />
      {isEditingCustomer && (
        <CustomerBillingSheet customer={customer} onClose={() => setIsEditingCustomer(false)} />
      )}
    </Screen>
  );
}
