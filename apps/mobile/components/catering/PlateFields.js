import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatPlateSplit } from '../../lib/documents/sheetContent';
import { NumberField } from '../form';
import { Button, Columns, Text } from '../ui';

/** The plate counts of an order. An all-veg order stays all veg when its plates change. */
export function PlateFields({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const { plates, vegPlates, guaranteedPlates, actualPlates } = useWatch({ control });
  const [hasGuarantee, setHasGuarantee] = useState((guaranteedPlates ?? actualPlates) !== null);
  const [isAllVeg, setIsAllVeg] = useState(plates === vegPlates);
  const isSplitValid = plates > 0 && vegPlates !== null && vegPlates <= plates;

  return (
    <>
      <Columns minWidth={140}>
        <NumberField
          control={control}
          name="plates"
          label={t('catering.plates')}
          onValueChange={(count) => isAllVeg && form.setValue('vegPlates', count)}
        />
        <NumberField
          control={control}
          name="vegPlates"
          label={t('catering.vegPlates')}
          onValueChange={(count) => setIsAllVeg(count === plates)}
        />
      </Columns>
      {isSplitValid && <Text variant="caption">{formatPlateSplit(t, { plates, vegPlates })}</Text>}
      {hasGuarantee ? (
        <>
          <Columns minWidth={180}>
            <NumberField
              control={control}
              name="guaranteedPlates"
              label={t('catering.guaranteedPlates')}
            />
            <NumberField
              optional
              control={control}
              name="actualPlates"
              label={t('catering.actualPlates')}
            />
          </Columns>
          <Text variant="caption">{t('catering.guaranteeHint')}</Text>
        </>
      ) : (
        <Button
          compact
          variant="text"
          icon="plus"
          label={t('catering.addGuarantee')}
          onPress={() => setHasGuarantee(true)}
          style={styles.link}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
