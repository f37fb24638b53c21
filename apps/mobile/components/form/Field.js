import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../ui';

/** A validation error. `message` is a catalogue key or translated text. */
export function FieldError({ message }) {
  const { t } = useTranslation();
  if (!message) return null;
  return (
    <Text role="alert" variant="captionStrong" color="error">
      {t(message)}
    </Text>
  );
}

/** A label above a control, and its error, warning or hint below. */
export function Field({ label, optional, error, warning, hint, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      {label ? (
        <Text variant="label">{optional ? t('common.optional', { label }) : label}</Text>
      ) : null}
      {children}
      <FieldError message={error} />
      {!error && (warning || hint) ? (
        <Text variant="caption" color={warning ? 'warning' : undefined}>
          {warning || hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
