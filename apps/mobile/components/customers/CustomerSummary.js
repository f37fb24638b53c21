import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../lib/domain/money';
import { formatPhone } from '../../lib/domain/phone';
import { usePermissions } from '../../store/hooks';
import { Card, Columns, Divider, Stat, Text } from '../ui';

/** A customer's contact details and, for members who see payments, their money. */
export function CustomerSummary({ customer: { phone, stateCode, gstin, address }, history }) {
  const { t } = useTranslation();
  const { can } = usePermissions();
  const { paidPaise, duePaise, refundDuePaise } = history;
  return (
    <Card>
      <Columns minWidth={140}>
        {phone && (
          <Stat variant="bodyStrong" label={t('common.phone')} value={formatPhone(phone)} />
        )}
        <Stat variant="bodyStrong" label={t('common.state')} value={t(`states.${stateCode}`)} />
      </Columns>
      {gstin ? <Stat variant="bodyStrong" label={t('common.gstin')} value={gstin} /> : null}
      {address ? <Text color="secondaryText">{address}</Text> : null}
      {can('payment.read') && history.bookings.length > 0 && (
        <>
          <Divider />
          <Columns minWidth={140}>
            <Stat label={t('customers.paid')} value={formatRupees(paidPaise)} color="success" />
            <Stat
              label={t('customers.due')}
              value={formatRupees(duePaise)}
              color={duePaise > 0 ? 'warning' : 'text'}
            />
            {refundDuePaise > 0 && (
              <Stat
                label={t('customers.refundDue')}
                value={formatRupees(refundDuePaise)}
                color="danger"
              />
            )}
          </Columns>
        </>
      )}
    </Card>
  );
}
