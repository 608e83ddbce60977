import { useMemo, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { ActionSheetHost } from '@/components/ui/ActionSheetHost';
import { ConfirmationHost } from '@/components/ui/ConfirmationHost';
import { SnackbarHost } from '@/components/ui/SnackbarHost';
import { useTheme } from '@/theme';
import { createPaperTheme } from '@/theme/paper-theme';

/** Provides what the UI primitives need, and renders the dialogs and the snackbar. */
export function UiProvider({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <KeyboardProvider>
        <PaperProvider theme={paperTheme}>
          {children}
          <SnackbarHost />
          <ActionSheetHost />
          <ConfirmationHost />
        </PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
