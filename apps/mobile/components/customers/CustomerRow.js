import { useNavigation } from '@react-navigation/native';

import { formatPhone } from '../../lib/domain/phone';
import { ListRow } from '../ui';

/** A customer in a list, which opens their page. */
export function CustomerRow({ customer: { id, name, phone } }) {
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon="account-outline"
      title={name}
      subtitle={phone && formatPhone(phone)}
      onPress={() => navigate('CustomerDetail', { customerId: id })}
    />
  );
}
