import { create } from 'zustand';

import type { IconName } from '@/types/icon.types';
import { omitKey } from '@/utils/record';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  icon?: IconName;
}

export interface SheetAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface ActionSheetOptions {
  title: string;
  actions: SheetAction[];
}

export interface SnackbarOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface OverlayState {
  confirmation: (ConfirmationOptions & { resolve: (isConfirmed: boolean) => void }) | null;
  actionSheet: ActionSheetOptions | null;
  snackbar: (SnackbarOptions & { id: number }) | null;
  bottomBarHeights: Record<string, number>;
}

export const useOverlayStore = create<OverlayState>(() => ({
  confirmation: null,
  actionSheet: null,
  snackbar: null,
  bottomBarHeights: {},
}));

/** Shows a dialog and resolves with whether the user confirmed. A newer request cancels it. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useOverlayStore.setState({ confirmation: { ...options, resolve } });
  });
}

export function resolveConfirmation(isConfirmed: boolean): void {
  useOverlayStore.getState().confirmation?.resolve(isConfirmed);
  useOverlayStore.setState({ confirmation: null });
}

export function showActionSheet(options: ActionSheetOptions): void {
  useOverlayStore.setState({ actionSheet: options });
}

export function hideActionSheet(): void {
  useOverlayStore.setState({ actionSheet: null });
}

/** Cancels the confirmation and the action sheet. */
export function closeDialogs(): void {
  resolveConfirmation(false);
  hideActionSheet();
}

/** Shows and announces `message`, replacing the current snackbar. With `action`, it has no timeout. */
export function showSnackbar(message: string, action?: SnackbarOptions['action']): void {
  useOverlayStore.setState(({ snackbar }) => ({
    snackbar: { message, action, id: (snackbar?.id ?? 0) + 1 },
  }));
}

export function hideSnackbar(): void {
  useOverlayStore.setState({ snackbar: null });
}

/** Hides a snackbar that has an action, and therefore no timeout. */
export function hideActionSnackbar(): void {
  if (useOverlayStore.getState().snackbar?.action) hideSnackbar();
}

/** Keeps the snackbar above a bar of `height` points until the returned function is called. */
export function registerBottomBar(id: string, height: number): () => void {
  useOverlayStore.setState(({ bottomBarHeights }) => ({
    bottomBarHeights: { ...bottomBarHeights, [id]: height },
  }));
  return () =>
    useOverlayStore.setState(({ bottomBarHeights }) => ({
      bottomBarHeights: omitKey(bottomBarHeights, id),
    }));
}
