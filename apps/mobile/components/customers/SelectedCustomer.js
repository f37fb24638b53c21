import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatPhone } from '../../lib/domain/phone';
import { spacing } from '../../theme';
import { Field } from '../form';
import { Icon, IconButton, InputFrame, Row, Text } from '../ui';

/** A saved customer in a form. With `onClear`, another can be chosen. */
export function SelectedCustomer({ name, phone, onClear }) {
  const { t } = useTranslation();
  const label = t('bookings.customer.label');
  return (
    <Field label={label}>
      <InputFrame style={onClear && styles.clearable}>
        <Icon name="account-check-outline" size={20} />
        <Row grow wrap justify="space-between" gap="xs" style={styles.details}>
          <Text variant="bodyStrong" style={styles.name}>
            {name}
          </Text>
          <Text color="secondaryText">{formatPhone(phone)}</Text>
        </Row>
        {onClear && (
          <IconButton
            icon="close"
            color="secondaryText"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  clearable: { paddingRight: 0 },
  details: { paddingVertical: spacing.sm },
  name: { maxWidth: '100%' },
});
