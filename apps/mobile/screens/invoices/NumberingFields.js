import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField, TextField } from '../../components/form';
import { Columns, Stack, Text } from '../../components/ui';
import { formatDocumentNumber } from '../../lib/domain/invoice';

const convertToUpperCase = (text) => text.toUpperCase();

/** The invoice prefix and next number, with the number that they make. */
export function NumberingFields({ control, financialYear }) {
  const { t } = useTranslation();
  const [prefix, sequence] = useWatch({ control, name: ['invoicePrefix', 'nextInvoiceSeq'] });
  return (
    <Stack gap="xs">
      <Columns>
        <TextField
          control={control}
          name="invoicePrefix"
          label={t('invoices.details.prefix')}
          autoCapitalize="characters"
          autoCorrect={false}
          parse={convertToUpperCase}
        />
        <NumberField
          control={control}
          name="nextInvoiceSeq"
          label={t('invoices.details.nextNumber')}
        />
      </Columns>
      {prefix && sequence ? (
        <Text variant="caption">
          {t('invoices.details.preview', {
            number: formatDocumentNumber({ prefix, financialYear, sequence }),
          })}
        </Text>
      ) : null}
    </Stack>
  );
}
