import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';
import { useActions } from '../../store/hooks';
import { AuthError } from './AuthError';
import { useAuthRequest } from './useAuthRequest';

/** Exchanges an e-mail link's token for a session. */
export function LinkVerification({ token, onRestart }) {
  const { t } = useTranslation();
  const { verifyLink } = useActions();
  const { run, error } = useAuthRequest(() => verifyLink(token));
  const verifyOnMount = useEffectEvent(run);
  useEffect(() => {
    verifyOnMount();
  }, []);

  if (!error) return <Button loading label={t('auth.signingIn')} />;
  const canRetry = !['link_invalid', 'invalid_request', 'invalid_field'].includes(error.code);
  return (
    <>
      <AuthError error={canRetry ? error : { code: 'link_invalid' }} />
      {canRetry && <Button label={t('common.retry')} onPress={run} />}
      <Button
        variant={canRetry ? 'text' : 'primary'}
        label={t('auth.startAgain')}
        onPress={onRestart}
      />
    </>
  );
}
