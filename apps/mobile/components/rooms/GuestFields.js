import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GUEST_TYPES } from '../../lib/domain/rooms';
import { AmountField, ChipsField, SwitchField, TextField } from '../form';
import { GUEST_TYPE_STYLES } from './guestTypes';

/** Who stays in the rooms and, with `canPrice`, what they are charged. */
export function GuestFields({ control, canPrice }) {
  const { t } = useTranslation();
  const [roomIds, isComplimentary] = useWatch({ control, name: ['roomIds', 'isComplimentary'] });
  const typeOptions = GUEST_TYPES.map((type) => ({
    value: type,
    label: t(`rooms.guestTypes.${type}`),
    icon: GUEST_TYPE_STYLES[type].icon,
  }));
  return (
    <>
      <TextField
        optional
        control={control}
        name="guestName"
        label={t('rooms.form.guestName')}
        hint={roomIds.length > 1 && t('rooms.form.guestNameHint')}
        autoCapitalize="words"
      />
      <ChipsField
        control={control}
        name="guestType"
        label={t('rooms.form.guestType')}
        options={typeOptions}
      />
      {canPrice && (
        <SwitchField
          control={control}
          name="isComplimentary"
          label={t('rooms.complimentary')}
          description={t('rooms.form.complimentaryHint')}
        />
      )}
      {canPrice && !isComplimentary && (
        <AmountField
          optional
          control={control}
          name="ratePaise"
          label={t('rooms.inventory.rate')}
          placeholder={t('rooms.form.ownRate')}
        />
      )}
    </>
  );
}
