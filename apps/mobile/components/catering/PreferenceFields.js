import { useTranslation } from 'react-i18next';

import { TextField } from '../form';
import { Chip, ChipRow } from '../ui';

const PREFERENCE_PRESETS = ['jain', 'noOnionGarlic', 'lessSpicy', 'fasting', 'halal'];

/** An order's food preferences, with chips that add common ones, and its kitchen notes. */
export function PreferenceFields({ form }) {
  const { t } = useTranslation();

  function addPreference(text) {
    const preferences = form.getValues('preferences').trim();
    if (preferences.includes(text)) return;
    form.setValue('preferences', preferences ? `${preferences}, ${text}` : text, {
      shouldDirty: true,
    });
  }

  return (
    <>
      <TextField
        optional
        multiline
        control={form.control}
        name="preferences"
        label={t('catering.preferences')}
      />
      <ChipRow scroll>
        {PREFERENCE_PRESETS.map((preset) => {
          const label = t(`catering.preferencePresets.${preset}`);
          return (
            <Chip key={preset} icon="plus" label={label} onPress={() => addPreference(label)} />
          );
        })}
      </ChipRow>
      <TextField
        optional
        multiline
        control={form.control}
        name="kitchenNotes"
        label={t('catering.kitchenNotes')}
      />
    </>
  );
}
