import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/ui';
import { ResendActions } from './ResendActions';

/** Says where the sign-in link went. */
export function LinkSentStep({ email, onRestart }) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        compact
        icon="email-check-outline"
        title={t('auth.checkEmail')}
        message={t('auth.linkSent', { email })}
      />
      <ResendActions
        recipient={{ email }}
        restartLabel={t('auth.changeEmail')}
        onRestart={onRestart}
      />
    </>
  );
}
