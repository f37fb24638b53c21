import axios from 'axios';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAsyncAction } from '../components/form';
import { Button, Chip, ChipRow, Text } from '../components/ui';
import { useServices } from '../lib/services/ServicesContext';
import { useActions } from '../store/hooks';
import { writeSession } from '../store/sessionStorage';
import { spacing, useTheme } from '../theme';

const POLL_INTERVAL_MS = 1500;
const LINK_TOKEN_PATTERN = /token=([\w-]+)/;

/** Polls a dev route, so that the app may start before the server does. */
function usePolledList(path) {
  const { serverUrl } = useServices();
  const [items, setItems] = useState(null);
  useEffect(() => {
    const fetchItems = () =>
      axios.get(serverUrl + path).then(
        ({ data }) => setItems(data),
        () => setItems(null),
      );
    fetchItems();
    const timer = setInterval(fetchItems, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [serverUrl, path]);
  return items;
}

/** One-tap logins for the demo account, and the last SMS or e-mail that the dev server faked. */
export function TestLogins() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const services = useServices();
  const { serverUrl } = services;
  const { verifyLink, reloadStorage } = useActions();
  const logins = usePolledList('/dev/logins');
  const lastMessage = usePolledList('/dev/messages')?.at(-1);
  const linkToken = LINK_TOKEN_PATTERN.exec(lastMessage?.body)?.[1];
  const openLink = useAsyncAction(() => verifyLink(linkToken));
  const signIn = useAsyncAction(async (phone) => {
    const { data: session } = await axios.post(`${serverUrl}/dev/sign-in`, { phone });
    await writeSession(services, session);
    await reloadStorage();
  });

  const surface = { backgroundColor: tones.warning.background, marginBottom: insets.bottom };
  return (
    <View style={[styles.panel, surface]}>
      <Text variant="captionStrong" color="warning">
        {logins ? 'Test logins' : `Waiting for the dev server at ${serverUrl}`}
      </Text>
      <ChipRow>
        {logins?.map(({ role, phone }) => (
          <Chip
            key={phone}
            label={role === 'new' ? 'New user' : t(`team.roles.${role}`)}
            onPress={() => signIn.run(phone)}
          />
        ))}
      </ChipRow>
      {lastMessage && !linkToken && (
        <Text selectable variant="caption" color="warning">
          SMS to {lastMessage.recipient}: {lastMessage.body}
        </Text>
      )}
      {linkToken && (
        <Button
          compact
          variant="text"
          label={`Open the link sent to ${lastMessage.recipient}`}
          onPress={openLink.run}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
