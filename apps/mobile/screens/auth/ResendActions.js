import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../components/ui';
import { useServices } from '../../lib/services/ServicesContext';
import { AuthError } from './AuthError';
import { useAuthRequest, useSignInMessageSender } from './useAuthRequest';

const RESEND_DELAY_MS = 30_000;
const TICK_MS = 1000;

/** Sends the code or link again after a countdown, or goes back to change the recipient. */
export function ResendActions({ recipient, restartLabel, onRestart, onResent }) {
  const { t } = useTranslation();
  const { clock, snackbar } = useServices();
  const sendMessage = useSignInMessageSender();
  const [sentAtMs, setSentAtMs] = useState(() => clock.now());
  const [nowMs, setNowMs] = useState(sentAtMs);
  const seconds = Math.ceil((RESEND_DELAY_MS - Math.max(nowMs - sentAtMs, 0)) / TICK_MS);

  // Reads the clock, because timers pause while the user is in the SMS or mail app.
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [clock]);

  const resend = useAuthRequest(async () => {
    await sendMessage(recipient);
    setSentAtMs(clock.now());
    snackbar.show(t('auth.sentAgain'));
    onResent?.();
  });

  return (
    <>
      <AuthError error={resend.error} />
      <Row wrap gap="lg" justify="space-evenly">
        <Button compact variant="text" label={restartLabel} onPress={onRestart} />
        <Button
          compact
          variant="text"
          label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
          disabled={seconds > 0}
          loading={resend.isRunning}
          onPress={resend.run}
        />
      </Row>
    </>
  );
}
