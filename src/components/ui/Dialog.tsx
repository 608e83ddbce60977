import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tone } from '@/theme';
import type { IconName } from '@/types/icon.types';
import { mergeClassNames } from '@/utils/class-names';

import { IconCircle } from './IconCircle';
import { SheetHandle } from './SheetHandle';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  position?: 'center' | 'bottom';
  /** Called for the backdrop, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  /** The buttons. One of them must dismiss the dialog, since screen readers skip the backdrop. */
  children: ReactNode;
}

/** Open while mounted. A native modal moves the screen reader's focus in and back out. */
export function Dialog({ title, message, icon, tone, position, onDismiss, children }: DialogProps) {
  const insets = useSafeAreaInsets();
  const isSheet = position === 'bottom';

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View
        // React Native would flatten this layout-only view, and drop the escape handler with it.
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        className={mergeClassNames('flex-1', isSheet ? 'justify-end' : 'justify-center px-4')}
        style={{ paddingTop: insets.top + 16, paddingBottom: isSheet ? 0 : insets.bottom + 16 }}
      >
        <View
          aria-hidden
          className="absolute inset-0 bg-black/55"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
        />
        <View
          className={mergeClassNames(
            'shrink overflow-hidden border-border bg-card',
            isSheet ? 'rounded-t-sheet border-t' : 'rounded-sheet border',
          )}
          style={{ paddingBottom: isSheet ? insets.bottom : 0 }}
        >
          {isSheet && <SheetHandle />}
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            className="grow-0"
          >
            <View className={mergeClassNames('gap-2', isSheet ? 'px-4 pb-3 pt-1' : 'p-5')}>
              {icon && <IconCircle icon={icon} tone={tone} size={52} />}
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message !== undefined && <Text tone="muted">{message}</Text>}
              <View className="mt-2 gap-2.5">{children}</View>
            </View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
