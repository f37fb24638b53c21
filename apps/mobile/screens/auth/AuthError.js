import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui';
import { getErrorKey, isConnectionError } from '../../lib/api/errors';

const SECONDS_PER_MINUTE = 60;

function describeAuthError(t, error) {
  if (isConnectionError(error)) return t('auth.unreachable');
  if (error.code !== 'rate_limited' || !error.retryAfterSeconds) return t(getErrorKey(error));
  return t('auth.rateLimited', { count: Math.ceil(error.retryAfterSeconds / SECONDS_PER_MINUTE) });
}

/** Says why a sign-in request failed, and what to do. */
export function AuthError({ error }) {
  const { t } = useTranslation();
  if (!error) return null;
  return <Notice tone="danger" icon="alert-circle-outline" message={describeAuthError(t, error)} />;
}
