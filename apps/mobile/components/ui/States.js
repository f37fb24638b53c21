import { useTranslation } from 'react-i18next';

import { getErrorKey, isConnectionError } from '../../lib/api/errors';
import { EmptyState } from './EmptyState';

/** A failed load. `message` is translated text that says why. */
export function ErrorState({ onRetry, ...emptyStateProps }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('common.states.errorTitle')}
      actionIcon="refresh"
      actionLabel={t('common.retry')}
      onAction={onRetry}
      {...emptyStateProps}
    />
  );
}

/** A failed request for data that the phone does not store. */
export function RequestErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const offlineProps = isConnectionError(error) && {
    icon: 'cloud-off-outline',
    title: t('common.states.offlineTitle'),
  };
  return <ErrorState message={t(getErrorKey(error))} onRetry={onRetry} {...offlineProps} />;
}

/** A search or filter that matches nothing. */
export function NoResultsState(emptyStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      compact
      icon="magnify"
      title={t('common.states.noResultsTitle')}
      message={t('common.states.noResultsMessage')}
      {...emptyStateProps}
    />
  );
}

/** A record that was deleted or is hidden from the member. */
export function NotFoundState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="file-search-outline"
      title={t('common.states.notFoundTitle')}
      message={t('common.states.notFoundMessage')}
    />
  );
}

/** A screen that the member's role may not use. */
export function NotPermittedState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-outline"
      title={t('common.states.notPermittedTitle')}
      message={t('common.states.notPermittedMessage')}
    />
  );
}
