import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Input } from './Input';

/** A search box with a clear button. */
export function SearchField({ value, onChangeText, placeholder, ...inputProps }) {
  const { t } = useTranslation();
  const label = placeholder ?? t('common.search');
  return (
    <Input
      role="searchbox"
      icon="magnify"
      label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            color="secondaryText"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
