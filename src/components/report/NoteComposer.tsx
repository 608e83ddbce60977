import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View } from 'react-native';

import { FieldError, IconButton, Text } from '@/components/ui';
import { useNoteForm } from '@/hooks/detail/useNoteForm';
import { useTheme } from '@/theme';
import { countCharacters, TEXT_LIMITS } from '@/utils/text';

const COUNTER_THRESHOLD = TEXT_LIMITS.note.max - 50;

export function NoteComposer({ reportId }: { reportId: string }) {
  const { t } = useTranslation(['report', 'common']);
  const { colors, tones } = useTheme();
  const { text, setText, sendNote, canSend, isSending, errorMessage } = useNoteForm(reportId);
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(text);
  const hasCounter = characterCount >= COUNTER_THRESHOLD;

  return (
    <View className="gap-1.5">
      <View
        className="flex-row items-end gap-1 rounded-[26px] border-2 bg-surface p-0.5"
        style={{ borderColor: isFocused ? tones.primary.text : colors.surface }}
      >
        <TextInput
          multiline
          aria-label={t('notes.add')}
          accessibilityHint={errorMessage}
          placeholder={t('notes.add')}
          placeholderTextColor={colors.muted}
          cursorColor={tones.primary.text}
          textAlignVertical="center"
          value={text}
          onChangeText={setText}
          className="max-h-48 min-h-11 min-w-0 flex-1 rounded-[22px] px-3 py-[11px] font-normal text-body"
          style={{ color: colors.foreground, outlineStyle: 'solid', outlineWidth: 0 }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {isSending ? (
          <View className="h-11 w-11 items-center justify-center">
            <ActivityIndicator aria-label={t('common:state.loading')} color={tones.primary.text} />
          </View>
        ) : (
          <IconButton
            variant={canSend ? 'primary' : 'plain'}
            icon="send"
            label={t('notes.send')}
            disabled={!canSend}
            onPress={sendNote}
          />
        )}
      </View>
      {(hasCounter || errorMessage !== undefined) && (
        <View className="flex-row flex-wrap gap-x-3 px-2">
          <FieldError message={errorMessage} />
          {hasCounter && (
            <Text variant="caption" tone="muted" className="ml-auto">
              {characterCount} / {TEXT_LIMITS.note.max}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
