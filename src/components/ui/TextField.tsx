import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { radii } from '@/theme';
import { mergeClassNames } from '@/utils/class-names';
import { countCharacters } from '@/utils/text';

import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'ref' | 'theme'> {
  label: string;
  value: string;
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  /** Shows a counter. Longer input is kept, so that pasted text is never cut off. */
  maxCharacters?: number;
  isPassword?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  error,
  hint,
  maxCharacters,
  isPassword = false,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View>
      {/* Paper's own label holds one line only. This one overlaps the outline, unless it is large. */}
      <View
        aria-hidden
        className={mergeClassNames('z-10 flex-row', !isLargeText && '-mb-[9px] mx-3')}
        pointerEvents="none"
      >
        <Text variant="label" tone={error ? 'emergency' : 'muted'} className="bg-background px-1">
          {label}
        </Text>
      </View>
      <View className="justify-center">
        <TextInput
          mode="outlined"
          aria-label={label}
          accessibilityHint={error ?? hint}
          error={Boolean(error)}
          maxFontSizeMultiplier={0}
          outlineStyle={styles.outline}
          contentStyle={[
            styles.content,
            inputProps.multiline && styles.multiline,
            isPassword && styles.password,
          ]}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
        />
        {isPassword && (
          <View className="absolute right-1.5">
            <IconButton
              variant="plain"
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'field.hidePassword' : 'field.showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
      {Boolean(error ?? hint ?? maxCharacters) && (
        <View className="flex-row flex-wrap gap-x-3 px-1 pt-1.5">
          <FieldError message={error} />
          {!error && hint !== undefined && (
            <Text variant="caption" tone="muted">
              {hint}
            </Text>
          )}
          {maxCharacters !== undefined && <Counter text={inputProps.value} max={maxCharacters} />}
        </View>
      )}
    </View>
  );
}

function Counter({ text, max }: { text: string; max: number }) {
  const count = countCharacters(text);
  return (
    <Text variant="caption" tone={count > max ? 'emergency' : 'muted'} className="ml-auto">
      {count} / {max}
    </Text>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.control },
  // `height: 'auto'` replaces Paper's fixed height, which clips large text.
  content: { height: 'auto', minHeight: 56, paddingTop: 14, paddingBottom: 14 },
  multiline: { minHeight: 124, paddingTop: 18, lineHeight: 23 },
  password: { marginRight: 36 },
});
