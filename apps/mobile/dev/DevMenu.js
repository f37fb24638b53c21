import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useAsyncAction } from '../components/form';
import { Icon, ListCard, ListRow, Sheet, SwitchRow, Touchable } from '../components/ui';
import { useServices } from '../lib/services/ServicesContext';
import { useActions } from '../store/hooks';
import { useTheme } from '../theme';
import { useDevStore } from './devStore';
import { emitTestMessage } from './FakePushGateway';

const REMINDER_LABELS = {
  follow_up_due: 'Send a follow-up reminder',
  hold_expiring: 'Send a hold reminder',
  balance_due: 'Send a payment reminder',
};

/** A handle on the screen's edge that opens the controls of the fakes. */
export function DevMenu() {
  const { tones } = useTheme();
  const { snackbar } = useServices();
  const { api, signOut } = useActions();
  const isWhatsAppInstalled = useDevStore((state) => state.isWhatsAppInstalled);
  const [isOpen, setIsOpen] = useState(false);

  const sendReminder = useAsyncAction(async (kind) => {
    setIsOpen(false);
    const reminders = await api.reminders.listReminders();
    const reminder = reminders.find((candidate) => candidate.kind === kind);
    if (reminder) emitTestMessage({ reminder, wasTapped: false });
    else snackbar.show('This member has no such reminder coming up.');
  });

  return (
    <>
      <Touchable
        aria-label="Developer tools"
        hitSlop={8}
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: tones.neutral.border }]}
      >
        <Icon name="wrench-outline" size={12} color="neutral" />
      </Touchable>
      <Sheet visible={isOpen} title="Developer tools" onClose={() => setIsOpen(false)}>
        <ListCard>
          {Object.entries(REMINDER_LABELS).map(([kind, label]) => (
            <ListRow
              key={kind}
              icon="bell-outline"
              title={label}
              onPress={() => sendReminder.run(kind)}
            />
          ))}
          <ListRow
            icon="account-switch-outline"
            title="Choose another test login"
            onPress={signOut}
          />
          {Platform.OS === 'web' && (
            <SwitchRow
              label="WhatsApp is installed"
              value={isWhatsAppInstalled}
              onChange={(value) => useDevStore.setState({ isWhatsAppInstalled: value })}
            />
          )}
        </ListCard>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 14,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
  },
});
