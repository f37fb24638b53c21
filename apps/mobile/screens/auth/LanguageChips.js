import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LanguagePicker } from '../../components/language/LanguagePicker';
import { Chip, ChipRow } from '../../components/ui';
import { LANGUAGES } from '../../locales';
import { usePreferences } from '../../store/preferences';

const CHIP_COUNT = 3;

/** The first languages and the current one as chips, and the rest behind More. */
export function LanguageChips() {
  const { t, i18n } = useTranslation();
  const { updatePreferences } = usePreferences();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [first, second, ...others] = Object.keys(LANGUAGES);
  const languages = uniq([first, second, i18n.language, ...others]).filter(Boolean);

  return (
    <ChipRow style={styles.row}>
      {languages.slice(0, CHIP_COUNT).map((language) => (
        <Chip
          key={language}
          label={LANGUAGES[language].name}
          selected={language === i18n.language}
          onPress={() => updatePreferences({ language })}
        />
      ))}
      <Chip icon="translate" label={t('common.tabs.More')} onPress={() => setIsPickerOpen(true)} />
      <LanguagePicker visible={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});
