import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeReminder } from '../lib/i18n/reminders';
import { useServices } from '../lib/services/ServicesContext';
import { useActions, useAppStore, useRecords } from '../store/hooks';
import { usePreferences } from '../store/preferences';
import { StoreContext } from '../store/StoreProvider';

const REFRESH_DEBOUNCE_MS = 2000;
const EXPECTED_ERROR_CODES = ['offline', 'timeout', 'unauthenticated'];

function logUnexpectedError(error) {
  if (!EXPECTED_ERROR_CODES.includes(error.code)) console.warn('Reminders failed', error);
}

function getReminderRoute({ kind, recordId }) {
  return kind === 'follow_up_due'
    ? ['EnquiryDetail', { enquiryId: recordId }]
    : ['BookingDetail', { bookingId: recordId }];
}

/** Registers for reminders, keeps their notifications current, and opens a reminder's record. */
export function useReminders() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { createId, createPushGateway, snackbar } = useServices();
  const { preferences, updatePreferences } = usePreferences();
  const store = useContext(StoreContext);
  const actions = useActions();
  const records = useRecords();
  const isOnline = useAppStore((state) => state.sync.isOnline);
  const [gateway] = useState(() => createPushGateway(actions));

  const registerDevice = useEffectEvent(async () => {
    const pushToken = preferences.pushToken ?? createId();
    await updatePreferences({ pushToken });
    await gateway.register(pushToken);
  });

  const handleMessage = useEffectEvent(({ reminder, wasTapped }) => {
    const openRecord = () => navigation.navigate(...getReminderRoute(reminder));
    if (wasTapped) {
      openRecord();
    } else {
      const action = { actionLabel: t('common.view'), onAction: openRecord };
      snackbar.show(describeReminder(reminder).body, action);
    }
  });

  // Every launch registers, so a registration that failed is retried on the next one.
  useEffect(() => {
    registerDevice().catch(logUnexpectedError);
    return gateway.onMessage((message) => handleMessage(message));
  }, [gateway]);

  useEffect(() => {
    if (!isOnline) return undefined;
    const timer = setTimeout(
      () => gateway.refresh().catch(logUnexpectedError),
      REFRESH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [gateway, isOnline, records, i18n.language]);

  // Reminders name customers, so they leave the phone with the account. Closing the app keeps them.
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const hasLeftAccount = state.session?.accountId !== previousState.session?.accountId;
        if (hasLeftAccount) gateway.clear().catch(logUnexpectedError);
      }),
    [gateway, store],
  );
}
