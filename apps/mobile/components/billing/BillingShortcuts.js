import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePermissions, useToday } from '../../store/hooks';
import { Chip, ChipRow } from '../ui';

/** Offers the billing features that a booking does not use yet. */
export function BillingShortcuts({ bill, balance, canEditInstalments }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { can, canAny } = usePermissions();
  const { booking, functions, invoice } = bill;
  const isLive = functions.length > 0;
  const hasEnded =
    functions.every(({ date }) => date <= today) &&
    functions.some(({ status }) => status !== 'tentative');
  const shortcuts = [
    // With a balance, the booking's main button records a payment.
    isLive &&
      !invoice &&
      can('payment.write') &&
      balance.balancePaise <= 0 && {
        icon: 'cash-plus',
        label: t('payments.formTitles.payment'),
        route: 'PaymentForm',
      },
    hasEnded &&
      !invoice &&
      canAny(['booking.confirm', 'invoice.issue']) && {
        icon: 'flag-checkered',
        label: t('invoices.closing.title'),
        route: 'CloseEvent',
      },
    canEditInstalments &&
      booking.instalments.length === 0 &&
      balance.balancePaise > 0 && {
        icon: 'calendar-clock',
        label: t('payments.instalments.title'),
        route: 'Instalments',
      },
    isLive &&
      can('payment.write') &&
      balance.depositHeldPaise <= 0 && {
        icon: 'shield-lock-outline',
        label: t('payments.deposit.title'),
        route: 'PaymentForm',
        params: { kind: 'deposit' },
      },
    !isLive &&
      !invoice &&
      booking.cancellationChargePaise > 0 &&
      can('invoice.issue') && {
        icon: 'file-document-outline',
        label: t('invoices.create'),
        route: 'Invoice',
      },
  ].filter(Boolean);
  if (shortcuts.length === 0) return null;
  return (
    <ChipRow>
      {shortcuts.map(({ route, params, ...chipProps }) => (
        <Chip
          key={chipProps.label}
          {...chipProps}
          onPress={() => navigation.navigate(route, { bookingId: booking.id, ...params })}
        />
      ))}
    </ChipRow>
  );
}
