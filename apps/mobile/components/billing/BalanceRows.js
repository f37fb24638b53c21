import { useTranslation } from 'react-i18next';

import { formatRupees } from '../../lib/domain/money';
import { listBalanceRows } from '../../lib/domain/summaryRows';
import { KeyValueRow, Stack } from '../ui';

/** The rows from a total of `shownTotalPaise` down to the balance. */
export function BalanceRows({ balance, shownTotalPaise }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      {listBalanceRows(t, balance, shownTotalPaise).map(({ label, amountPaise, emphasis }) => (
        <KeyValueRow
          key={label}
          label={label}
          strong={Boolean(emphasis)}
          value={formatRupees(amountPaise, { showPaise: true })}
        />
      ))}
    </Stack>
  );
}
