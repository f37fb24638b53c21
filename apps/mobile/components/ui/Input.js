import { useContext, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { radii, sizes, spacing, textStyles, useTheme } from '../../theme';
import { Icon } from './Icon';
import { FocusedInputContext } from './screenContexts';
import { Text } from './Text';

/** The outlined box of a text input or picker. */
export function InputFrame({ isFocused, hasError, isReadOnly, style, ...viewProps }) {
  const { colors } = useTheme();
  const restingColor = isFocused ? colors.primary : colors.inputOutline;
  const borderColor = hasError ? colors.error : restingColor;
  const ring = isFocused && { boxShadow: `0 0 0 1px ${borderColor}` };
  const surface = isReadOnly
    ? { backgroundColor: colors.background, borderColor: colors.chipOutline }
    : { backgroundColor: colors.surface, borderColor };
  return <View {...viewProps} style={[styles.frame, surface, ring, style]} />;
}

/** A text input that belongs to no form. `label` is what a screen reader says. */
export function Input({ label, icon, prefix, suffix, trailing, hasError, style, ...inputProps }) {
  const { colors } = useTheme();
  const setFocusedInput = useContext(FocusedInputContext);
  const [isFocused, setIsFocused] = useState(false);
  const isReadOnly = inputProps.editable === false;

  function handleBlur() {
    setIsFocused(false);
    setFocusedInput(null);
    inputProps.onBlur?.();
  }

  function handleFocus(event) {
    setIsFocused(true);
    setFocusedInput(event?.target);
    inputProps.onFocus?.();
  }

  return (
    <InputFrame isFocused={isFocused} hasError={hasError} isReadOnly={isReadOnly}>
      {icon ? <Icon name={icon} size={20} /> : null}
      {prefix ? <Affix text={prefix} /> : null}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        {...inputProps}
        onBlur={handleBlur}
        onFocus={handleFocus}
        style={[
          styles.input,
          { color: isReadOnly ? colors.secondaryText : colors.text },
          inputProps.multiline && styles.multiline,
          style,
        ]}
      />
      {suffix ? <Affix text={suffix} /> : null}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </InputFrame>
  );
}

function Affix({ text }) {
  return (
    <Text variant="input" color="secondaryText">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    fontFamily: textStyles.input.fontFamily,
    fontSize: textStyles.input.fontSize,
    // The frame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  trailing: { marginRight: -spacing.md },
});
