import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../components/account/useSignOut';
import { useSupportChat } from '../../components/account/useSupportChat';
import { LanguagePicker } from '../../components/language/LanguagePicker';
import { Button, ListCard, ListRow, Screen, SectionHeader } from '../../components/ui';
import { useVenueSelection, VenuePicker } from '../../components/venues';
import { VenueSettingsCard } from '../../components/venues/VenueSettingsCard';
import { LANGUAGES } from '../../locales';
import { usePermissions } from '../../store/hooks';

/** The chosen venue's settings, for those who may change them, and everyone's own. */
export function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { venue } = useVenueSelection({ allowAll: false });
  const canEditVenue = usePermissions().can('settings.write') && venue !== undefined;
  const openSupportChat = useSupportChat();
  const signOut = useSignOut();
  const [isLanguagePickerOpen, setIsLanguagePickerOpen] = useState(false);

  return (
    <Screen
      refreshable
      title={t('more.links.Settings')}
      picker={canEditVenue && <VenuePicker allowAll={false} />}
    >
      {canEditVenue && <SectionHeader title={venue.name} />}
      {canEditVenue && <VenueSettingsCard venue={venue} />}
      <SectionHeader title={t('settings.general')} />
      <ListCard>
        <ListRow
          icon="translate"
          title={t('common.language')}
          subtitle={LANGUAGES[i18n.language].name}
          onPress={() => setIsLanguagePickerOpen(true)}
        />
        <ListRow
          icon="star-four-points-outline"
          title={t('settings.auspiciousDates')}
          onPress={() => navigation.navigate('AuspiciousDates')}
        />
        {openSupportChat && (
          <ListRow
            icon="chat-question-outline"
            title={t('settings.support')}
            onPress={openSupportChat}
          />
        )}
        <ListRow
          icon="cellphone-lock"
          title={t('settings.devices')}
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          icon="database-outline"
          title={t('settings.accountData')}
          onPress={() => navigation.navigate('AccountData')}
        />
      </ListCard>
      <Button variant="dangerText" icon="logout" label={t('auth.signOut')} onPress={signOut} />
      <LanguagePicker
        visible={isLanguagePickerOpen}
        onClose={() => setIsLanguagePickerOpen(false)}
      />
    </Screen>
  );
}
