import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '@domain/signInCode';
import { Column, FieldError, getInputBoxStyle, Row, Text } from '@ui/shared/components';
import { colors } from '@ui/shared/theme';

type CodeInputProps = { code: string; error: string | null; onChangeText: (text: string) => void };

/** One invisible input covers the digit boxes, so that pasting and autofill work natively. */
export function CodeInput({ code, error, onChangeText }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== null;

  return (
    <Column gap="md">
      <View>
        <Row aria-hidden>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <Column key={index} isFlexible>
              <View
                style={[
                  getInputBoxStyle({ isFocused: isFocused && index === code.length, hasError }),
                  styles.digitBox,
                ]}
              >
                <Text variant="title">{code[index]}</Text>
              </View>
            </Column>
          ))}
        </Row>
        <TextInput
          aria-label={t('auth.code.label')}
          value={code}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      {hasError && <FieldError message={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  digitBox: { justifyContent: 'center', minHeight: 60, paddingHorizontal: 0 },
  input: {
    position: 'absolute',
    inset: 0,
    color: colors.transparent,
    // iOS sends no touches to a view with an opacity of 0.01 or less.
    opacity: 0.02,
    // With text this narrow, a tap always puts the caret after the last digit.
    fontSize: 1,
  },
});
