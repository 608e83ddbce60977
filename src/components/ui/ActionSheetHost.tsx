import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hideActionSheet, useOverlayStore, type SheetAction } from '@/stores/overlay.store';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { ListRow } from './ListRow';

/**
 * iOS refuses to present a dialog or picker while a modal is being dismissed, and an unmounted
 * `Modal` emits no `onDismiss`. A single frame is too short, since the main thread can apply the
 * dismissal and the presentation together.
 */
const MODAL_DISMISSAL_MS = 100;

function runAction(action: SheetAction): void {
  hideActionSheet();
  setTimeout(() => action.onPress(), MODAL_DISMISSAL_MS);
}

/** Renders the sheet that `showActionSheet` opens. */
export function ActionSheetHost() {
  const { t } = useTranslation();
  const actionSheet = useOverlayStore((state) => state.actionSheet);
  if (!actionSheet) return null;

  return (
    <Dialog position="bottom" title={actionSheet.title} onDismiss={hideActionSheet}>
      <View className="-mx-2 -mt-2">
        {actionSheet.actions.map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            tone={action.isDestructive ? 'emergency' : 'default'}
            onPress={() => runAction(action)}
            className="px-2"
          />
        ))}
      </View>
      <Button variant="outline" label={t('actions.cancel')} onPress={hideActionSheet} />
    </Dialog>
  );
}
