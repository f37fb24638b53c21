import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../locales';
import { usePreferences } from '../../store/preferences';
import { OptionPicker } from '../ui';

/** A sheet that changes the app's language at once. */
export function LanguagePicker({ visible, onClose }) {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const options = Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, label: name }));
  return (
    <OptionPicker
      visible={visible}
      title={t('common.language')}
      options={[{ value: null, label: t('common.phoneLanguage') }, ...options]}
      value={preferences.language}
      onSelect={(language) => updatePreferences({ language })}
      onClose={onClose}
    />
  );
}
