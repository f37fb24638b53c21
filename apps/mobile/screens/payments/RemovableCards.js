import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, IconButton, Row, Text } from '../../components/ui';
import { spacing } from '../../theme';

export const INSTALMENT_LABEL_KEYS = {
  title: 'payments.instalments.numbered',
  remove: 'payments.instalments.remove',
  add: 'payments.instalments.add',
};

/**
 * A numbered card for each entry of a `useFieldArray`, and an Add button while there are fewer than
 * `maxCount`. `renderFields` receives the entry's index.
 */
export function RemovableCards({ fieldArray, labelKeys, maxCount, onAdd, renderFields }) {
  const { t } = useTranslation();
  const { fields, remove } = fieldArray;
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Row justify="space-between" style={styles.header}>
            <Text variant="section" style={styles.title}>
              {t(labelKeys.title, { number: index + 1 })}
            </Text>
            <IconButton
              icon="trash-can-outline"
              label={t(labelKeys.remove, { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
          {renderFields(index)}
        </Card>
      ))}
      {fields.length < maxCount && (
        <Button variant="secondary" icon="plus" label={t(labelKeys.add)} onPress={onAdd} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.md, marginRight: -spacing.md },
  title: { flex: 1 },
});
