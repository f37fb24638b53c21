import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row, Stat } from '../../../components/ui';
import { formatRupees } from '../../../lib/domain/money';

function getTotalLabel(t, { functionCount, chargesGst }) {
  if (functionCount > 1) return t('bookings.functions.total');
  return chargesGst ? t('bookings.form.totalWithGst') : t('bookings.form.total');
}

/** A draft's live total beside its Save button, which a taken slot disables. A block has no `totals`. */
export function SaveFooter({ totals, slotConflicts, disabled, isSubmitting, onSave }) {
  const { t } = useTranslation();
  const saveLabel = totals ? t('bookings.form.save') : t('common.save');
  return (
    <Row wrap gap="md">
      {totals && (
        <Stat
          variant="title"
          color="text"
          label={getTotalLabel(t, totals)}
          value={formatRupees(totals.totalPaise)}
        />
      )}
      <Button
        label={slotConflicts.needsRelease ? t('bookings.release.action') : saveLabel}
        disabled={disabled || slotConflicts.isBlocked}
        loading={isSubmitting}
        onPress={onSave}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%' },
});
