import { useEffect } from 'react';
import { useAdapters } from '@/adapters';
import { startDeviceSync } from '@/services/device-sync';
import { startNotificationDelivery } from '@/services/notification.service';
import { startOutboxScheduler } from '@/services/outbox-scheduler';
import { logUnexpectedError } from '@/utils/logger';
import { useCachedPlaces } from './community/useCachedPlaces';
import { useInterruptedDraft } from './compose/useInterruptedDraft';
import { useCachedHotline } from './useCachedHotline';
import { useMe } from './useMe';
import { useMyItems } from './useMyItems';
import { useOpenNotification } from './useOpenNotification';
import { useOutboxSnackbars } from './useOutboxSnackbars';

function useNotificationTaps(): void {
  const { notifications } = useAdapters();
  const openNotification = useOpenNotification();
  useEffect(() => {
    openNotification(notifications.consumeLaunchTap());
    return notifications.onTap(openNotification);
  }, [notifications, openNotification]);
}

/** Runs the work that needs a signed-in user. Mount it once, after the navigator is ready. */
export function useSignedInServices(): void {
  const { backgroundTask } = useAdapters();
  useEffect(() => startOutboxScheduler(), []);
  useEffect(() => startDeviceSync(), []);
  useEffect(() => startNotificationDelivery(), []);
  useEffect(() => {
    backgroundTask.scheduleTask().catch(logUnexpectedError);
  }, [backgroundTask]);
  useInterruptedDraft();
  useNotificationTaps();
  useOutboxSnackbars();
  // These are loaded while online, so that they are stored before the connection is lost.
  useMe();
  useCachedHotline();
  useCachedPlaces();
  useMyItems('report');
  useMyItems('lost_pet');
}
