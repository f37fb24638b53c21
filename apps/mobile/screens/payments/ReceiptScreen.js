import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceStrip } from '../../components/billing/BalanceStrip';
import { ShareFooter } from '../../components/billing/ShareFooter';
import { useRecordSharing } from '../../components/billing/useRecordSharing';
import { VoidSheet } from '../../components/billing/VoidSheet';
import { BookingRow } from '../../components/bookings/BookingRow';
import {
  Card,
  Chip,
  ChipRow,
  NotFoundState,
  Notice,
  OverflowMenu,
  Screen,
  Text,
} from '../../components/ui';
import { getErrorKey } from '../../lib/api/errors';
import { hasReceipt, isRefundKind } from '../../lib/domain/payments';
import { isRejected } from '../../lib/domain/syncState';
import { useActions, usePermissions, useRecords } from '../../store/hooks';
import { buildVoidPaymentChange, selectReceipt } from '../../store/payments';
import { ReceiptCard } from './ReceiptCard';

function Receipt({ receipt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const { can } = usePermissions();
  const { saveMutation, getNowMs } = useActions();
  const [isVoiding, setIsVoiding] = useState(false);
  const { payment } = receipt;
  const sharing = useRecordSharing('payment', payment);
  const menuItems = [
    hasReceipt(payment) && {
      label: t('common.print'),
      icon: 'printer-outline',
      onPress: sharing.printPdf,
    },
    can('payment.write') &&
      !payment.voidedAt && {
        label: t('payments.void.action'),
        icon: 'cancel',
        destructive: true,
        onPress: () => setIsVoiding(true),
      },
  ];
  return (
    <Screen
      refreshable
      title={
        isRefundKind(payment.kind) ? t('payments.receipt.refundTitle') : t('payments.receipt.title')
      }
      actions={<OverflowMenu items={menuItems} />}
      footer={hasReceipt(payment) && <ShareFooter sharing={sharing} />}
    >
      {isRejected(payment) && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={t(getErrorKey(payment.rejection))}
        >
          <ChipRow>
            <Chip
              label={t('more.links.SyncChanges')}
              onPress={() => navigation.navigate('SyncChanges')}
            />
          </ChipRow>
        </Notice>
      )}
      <ReceiptCard receipt={receipt} />
      {payment.syncState === 'pending' && !payment.receiptNo && (
        <Text variant="caption" align="center">
          {t('payments.receipt.provisionalMessage')}
        </Text>
      )}
      <Card>
        <BookingRow booking={records.get('booking', payment.bookingId)} />
        <BalanceStrip bookingId={payment.bookingId} />
      </Card>
      {isVoiding && (
        <VoidSheet
          title={t('payments.void.action')}
          message={t('payments.void.message')}
          onVoid={(reason) => saveMutation([buildVoidPaymentChange(payment, reason, getNowMs())])}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </Screen>
  );
}

/** A receipt or refund voucher, ready to share. */
export function ReceiptScreen({ route }) {
  const { t } = useTranslation();
  const receipt = selectReceipt(useRecords(), route.params.paymentId);
  if (receipt) return <Receipt receipt={receipt} />;
  return (
    <Screen title={t('payments.receipt.title')}>
      <NotFoundState />
    </Screen>
  );
}
