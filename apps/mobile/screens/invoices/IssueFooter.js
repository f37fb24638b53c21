import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '../../components/ui';
import { useAppStore } from '../../store/hooks';
import { useIssueInvoice } from './useIssueInvoice';

/** The button replaces the previous screen's, and the second tap of a double tap must not issue. */
const ENABLE_DELAY_MS = 500;

/** The button that issues `draft`, with a note while the phone is offline. */
export function IssueFooter({ bill, draft }) {
  const { t } = useTranslation();
  const isOnline = useAppStore(({ sync }) => sync.isOnline);
  const { run, isRunning } = useIssueInvoice(bill, draft);
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      {!isOnline && (
        <Text variant="caption" align="center">
          {t('invoices.needsConnection')}
        </Text>
      )}
      <Button label={t('invoices.issue')} disabled={!isEnabled} loading={isRunning} onPress={run} />
    </>
  );
}
