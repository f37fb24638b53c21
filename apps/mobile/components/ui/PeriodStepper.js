import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../lib/services/ServicesContext';
import { sizes } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Steps through days, months or years. Its label opens a date picker that starts at `date`. */
export function PeriodStepper({ label, date, onStep, onPickDate }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);

  function handleConfirm(pickedDate) {
    setIsPicking(false);
    onPickDate(pickedDate);
  }

  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-left"
        color="primary"
        label={t('reports.earlier')}
        onPress={() => onStep(-1)}
      />
      <Touchable onPress={() => setIsPicking(true)} style={styles.label}>
        <Text variant="section" align="center">
          {label}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        color="primary"
        label={t('reports.later')}
        onPress={() => onStep(1)}
      />
      {isPicking && (
        <DateTimePicker
          mode="date"
          title={t('common.date')}
          value={date}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});
