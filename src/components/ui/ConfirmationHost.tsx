import { useTranslation } from 'react-i18next';

import { resolveConfirmation, useOverlayStore } from '@/stores/overlay.store';

import { Button } from './Button';
import { Dialog } from './Dialog';

/** Renders the dialog that `requestConfirmation` opens. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const confirmation = useOverlayStore((state) => state.confirmation);
  if (!confirmation) return null;

  const { title, message, icon, confirmLabel, cancelLabel, isDestructive } = confirmation;
  return (
    <Dialog
      title={title}
      message={message}
      icon={icon}
      tone={isDestructive ? 'emergency' : 'primary'}
      onDismiss={() => resolveConfirmation(false)}
    >
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => resolveConfirmation(true)}
      />
      <Button
        variant="outline"
        label={cancelLabel ?? t('actions.cancel')}
        onPress={() => resolveConfirmation(false)}
      />
    </Dialog>
  );
}
