import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '../../store/hooks';
import { Chip, ChipRow, Notice } from '../ui';

/** Money that the venue holds, with a shortcut to the payment form for each of `kinds`. */
export function PaymentNotice({ bookingId, kinds, ...noticeProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = usePermissions();
  return (
    <Notice {...noticeProps}>
      {can('payment.write') && (
        <ChipRow>
          {kinds.map((kind) => (
            <Chip
              key={kind}
              label={t(`payments.formTitles.${kind}`)}
              onPress={() => navigation.navigate('PaymentForm', { bookingId, kind })}
            />
          ))}
        </ChipRow>
      )}
    </Notice>
  );
}
