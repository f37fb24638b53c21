import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Icon, IconButton, InputFrame, Text, Touchable } from '../ui';
import { Field } from './Field';

/** A field that shows `text` and opens a picker. With `onClear`, a chosen value can be removed. */
export function PickerField({
  text,
  placeholder,
  icon = 'chevron-down',
  accessory,
  disabled,
  onPress,
  onClear,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { label, error } = fieldProps;
  const shownText = text || (placeholder ?? t('common.select'));
  const isClearable = Boolean(onClear && text);

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <InputFrame hasError={Boolean(error)} isReadOnly={disabled} style={styles.frame}>
        <Touchable
          aria-label={`${label}, ${shownText}`}
          disabled={disabled}
          onPress={handlePress}
          style={styles.target}
        >
          <Text
            variant="input"
            color={text && !disabled ? 'text' : 'secondaryText'}
            style={styles.text}
          >
            {shownText}
          </Text>
          {accessory}
          {icon && !isClearable && !disabled ? (
            <Icon name={icon} size={20} color="heading" />
          ) : null}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close"
            color="secondaryText"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 0, gap: 0 },
  target: {
    flex: 1,
    minHeight: sizes.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
