import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hideActionSheet, useOverlayStore, type SheetAction } from '@/stores/overlay.store';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { ListRow } from './ListRow';

function runAction(action: SheetAction): void {
  hideActionSheet();
  // iOS cannot present a dialog, picker or share sheet until this modal has unmounted.
  requestAnimationFrame(() => action.onPress());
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
