import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LanguagePicker } from '../../components/language/LanguagePicker';
import { Chip, ChipRow, useIsNarrow } from '../../components/ui';
import { LANGUAGES } from '../../locales';
import { usePreferences } from '../../store/preferences';

/** The first languages and the current one as chips, and the rest behind More. */
export function LanguageChips() {
  const { t, i18n } = useTranslation();
  const { updatePreferences } = usePreferences();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const chipCount = useIsNarrow() ? 2 : 3;
  const codes = Object.keys(LANGUAGES);
  const languages = uniq([...codes.slice(0, chipCount - 1), i18n.language, ...codes]);

  return (
    <ChipRow style={styles.row}>
      {languages.slice(0, chipCount).map((language) => (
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
