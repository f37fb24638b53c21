import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Garland, Notice, Stack, Text, useBackButton } from '../../components/ui';
import { useAppStore } from '../../store/hooks';
import { radii, spacing, useTheme } from '../../theme';
import { CodeStep } from './CodeStep';
import { LanguageChips } from './LanguageChips';
import { LinkSentStep } from './LinkSentStep';
import { LinkVerification } from './LinkVerification';
import { RecipientStep } from './RecipientStep';

// Keeps the hint and the button under the focused input above the keyboard.
const KEYBOARD_OFFSET = 140;

/** Signs in by SMS code or e-mail link. The link opens this screen with its `token`. */
export function SignInScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const hasExpired = useAppStore((state) => state.signOutReason === 'expired');
  const [recipient, setRecipient] = useState({});
  const [isSent, setIsSent] = useState(false);
  const linkToken = route.params?.token;

  function restart() {
    navigation.setParams({ token: undefined });
    setIsSent(false);
  }
  useBackButton(restart, isSent);

  function handleSent(sentRecipient) {
    setRecipient(sentRecipient);
    setIsSent(true);
  }

  function renderStep() {
    if (linkToken) {
      return <LinkVerification key={linkToken} token={linkToken} onRestart={restart} />;
    }
    if (!isSent) return <RecipientStep recipient={recipient} onSent={handleSent} />;
    if (recipient.phone) return <CodeStep phone={recipient.phone} onRestart={restart} />;
    return <LinkSentStep email={recipient.email} onRestart={restart} />;
  }

  return (
    <View style={[styles.fill, { backgroundColor: colors.hero, paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.hero, { minHeight: height * 0.38 }]}>
          <Garland width={width} />
          <Stack gap="xs" style={styles.brand}>
            <Text role="heading" variant="brand" color="onHero" align="center">
              {t('auth.appName')}
            </Text>
            <Text variant="input" color="onHeroSecondary" align="center">
              {t('auth.tagline')}
            </Text>
          </Stack>
        </View>
        <View
          style={[
            styles.panel,
            { backgroundColor: colors.background, paddingBottom: insets.bottom + spacing.xl },
          ]}
        >
          <Stack gap="lg">
            {hasExpired && !isSent && <Notice tone="warning" message={t('auth.sessionEnded')} />}
            {renderStep()}
          </Stack>
          <LanguageChips />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  hero: { paddingTop: spacing.lg },
  brand: {
    flexGrow: 1,
    maxWidth: 290,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xl,
    paddingTop: spacing.xl,
    paddingHorizontal: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
