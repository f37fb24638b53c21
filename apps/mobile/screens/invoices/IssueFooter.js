import { useTranslation } from 'react-i18next';

import { useIsDoubleTapOver } from '../../components/billing/useIsDoubleTapOver';
import { Button, Text } from '../../components/ui';
import { useAppStore } from '../../store/hooks';
import { useIssueInvoice } from './useIssueInvoice';

/** The button that issues `draft`, with a note while the phone is offline. */
export function IssueFooter({ bill, draft }) {
  const { t } = useTranslation();
  const isOnline = useAppStore(({ sync }) => sync.isOnline);
  const { run, isRunning } = useIssueInvoice(bill, draft);
  const isDoubleTapOver = useIsDoubleTapOver();

  return (
    <>
      {!isOnline && (
        <Text variant="caption" align="center">
          {t('invoices.needsConnection')}
        </Text>
      )}
      <Button
        label={t('invoices.issue')}
        disabled={!isDoubleTapOver}
        loading={isRunning}
        onPress={run}
      />
    </>
  );
}
