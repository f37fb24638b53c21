import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../components/form';
import { useDiscardChange } from '../../components/sync/useDiscardChange';
import { Button, Row } from '../../components/ui';
import { useActions, useRecords } from '../../store/hooks';

const RESOLVE_ROUTES = { booking: 'ResolveBooking', roomAssignment: 'ResolveRoom' };

/** Discard, beside Resolve for a taken slot or room and Retry for any other refusal. */
export function RejectionActions({ syncChange: { id: mutationId, change, isResolvable } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { run: discard } = useAsyncAction(useDiscardChange());
  const { run: retry } = useAsyncAction(useActions().retryMutation);
  // A later mutation may have deleted the record, which leaves nothing to move.
  const record = useRecords().get(change.entity, change.id);

  return (
    <Row wrap gap="lg" justify="flex-end">
      <Button
        compact
        variant="dangerText"
        label={t('sync.discard.action')}
        onPress={() => discard(mutationId)}
      />
      {isResolvable && record ? (
        <Button
          compact
          label={t('sync.resolve')}
          onPress={() => navigation.navigate(RESOLVE_ROUTES[change.entity], { mutationId })}
        />
      ) : (
        <Button
          compact
          variant="secondary"
          label={t('common.retry')}
          onPress={() => retry(mutationId)}
        />
      )}
    </Row>
  );
}
