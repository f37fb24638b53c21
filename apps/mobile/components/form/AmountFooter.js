import { StyleSheet } from 'react-native';

import { formatRupees } from '../../lib/domain/money';
import { Button, Row, Stat } from '../ui';

/** A form's main button, beside the amount that saving adds to the bill, if any. */
export function AmountFooter({ amountLabel, amountPaise, ...buttonProps }) {
  return (
    <Row wrap gap="lg">
      {amountPaise > 0 && <Stat label={amountLabel} value={formatRupees(amountPaise)} />}
      <Button {...buttonProps} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
