import { IconButton } from '@/components/ui';
import { showActionSheet, type ActionSheetOptions } from '@/stores/overlay.store';

/** The "…" button at the end of a row. Renders nothing when `actions` is empty. */
export function MenuButton({ label, ...menu }: ActionSheetOptions & { label: string }) {
  if (menu.actions.length === 0) return null;
  return (
    <IconButton
      variant="plain"
      icon="ellipsis-horizontal"
      label={label}
      onPress={() => showActionSheet(menu)}
      className="-mr-2 -mt-2.5"
    />
  );
}
