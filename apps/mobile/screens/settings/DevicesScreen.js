import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../components/form';
import {
  IconButton,
  ListCard,
  ListRow,
  Pill,
  RequestErrorState,
  Screen,
  Skeleton,
  Text,
  useConfirm,
} from '../../components/ui';
import { formatTimestamp } from '../../lib/domain/dateFormat';
import { useActions } from '../../store/hooks';
import { useServerData } from '../../store/useServerData';

const fetchDevices = (api) => api.devices.listDevices();

/** The phones on which the user is signed in. Any other one can be signed out from here. */
export function DevicesScreen() {
  const { t } = useTranslation();
  const { data: devices, error, reload } = useServerData(fetchDevices);
  return (
    <Screen title={t('settings.devices')} onRefresh={reload}>
      {error && <RequestErrorState error={error} onRetry={reload} />}
      {!error && !devices && <Skeleton rowCount={2} />}
      {!error && devices && (
        <>
          <Text color="secondaryText">{t('settings.devicesMessage')}</Text>
          <ListCard>
            {devices.map((device) => (
              <DeviceRow key={device.id} device={device} onRevoked={reload} />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}

function DeviceRow({ device, onRevoked }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { api } = useActions();
  const name = device.name || t('settings.unnamedDevice');

  const revoke = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('settings.revokeTitle', { name }),
      message: t('settings.revokeMessage'),
      confirmLabel: t('auth.signOut'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await api.devices.revokeDevice(device.id);
    await onRevoked();
  });

  return (
    <ListRow
      icon="cellphone"
      title={name}
      subtitle={
        !device.isCurrent && t('settings.lastUsed', { time: formatTimestamp(t, device.lastUsedAt) })
      }
      trailing={device.isCurrent && <Pill tone="success" label={t('settings.thisDevice')} />}
      action={
        !device.isCurrent && (
          <IconButton
            icon="logout"
            color="danger"
            label={t('settings.revoke', { name })}
            disabled={revoke.isRunning}
            onPress={revoke.run}
          />
        )
      }
    />
  );
}
