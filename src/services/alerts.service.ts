import { updatePreferences } from '@/stores/preferences.store';
import { getAdapters } from './service-adapters';

/** Asks for the notification permission and turns alerts on. Resolves to false when it is refused. */
export async function enableAlerts(): Promise<boolean> {
  const isGranted = (await getAdapters().notifications.requestPermission()) === 'granted';
  updatePreferences({ alertsOn: isGranted });
  return isGranted;
}
