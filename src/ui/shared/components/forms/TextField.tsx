import { type ComponentProps, type ReactNode, use, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fontFamilies, MAX_FONT_SCALE, spacing } from '@ui/shared/theme';

import { FieldFrame, type FieldFrameProps, getInputBoxStyle } from './FieldFrame';
import { SetFocusedFieldContext, type ViewInstance } from './FormScrollView';

export type TextFieldProps = FieldFrameProps &
  Omit<ComponentProps<typeof TextInput>, 'onBlur' | 'onFocus'> & {
    leading?: ReactNode;
    trailing?: ReactNode;
    onBlur?: () => void;
  };

export function TextField({
  label,
  hint,
  error,
  leading,
  trailing,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const setFocusedField = use(SetFocusedFieldContext);
  const inputBox = useRef<ViewInstance>(null);

  function handleFocus(): void {
    setIsFocused(true);
    setFocusedField(inputBox.current);
  }

  function handleBlur(): void {
    setIsFocused(false);
    setFocusedField(null);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View ref={inputBox} style={getInputBoxStyle({ isFocused, hasError: error !== undefined })}>
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textPlaceholder}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fontFamilies.semiBold,
    fontSize: 16,
    color: colors.textPrimary,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
