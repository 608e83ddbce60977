import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDraftPhotos } from '@/services/draft.service';
import { startServices } from '@/services/startup';
import { submitDraft } from '@/services/submit.service';
import type { OutboxContent } from '@/stores/outbox.schemas';
import { DEMO_POSITION, type FakeAdapters } from '../fakes';

export function createReportContent(description = 'Kitten under a van', isEmergency = false) {
  return {
    kind: 'report',
    payload: { need: 'health', description, is_emergency: isEmergency, ...DEMO_POSITION },
  } satisfies OutboxContent;
}

/** Resolves to the URIs that a photo picker would return. */
export function pickPhotos(adapters: FakeAdapters, photoCount: number): Promise<string[]> {
  const { createTemporaryFile } = adapters.photoFiles;
  return Promise.all(Array.from({ length: photoCount }, () => createTemporaryFile('photo')));
}

export async function submitReport(
  adapters: FakeAdapters,
  { photoCount = 1, content = createReportContent() } = {},
) {
  await addDraftPhotos('report', await pickPhotos(adapters, photoCount));
  return submitDraft('report', content);
}

/** Starts the services again from what is stored, as a new process does. */
export function restartServices(adapters: FakeAdapters): Promise<void> {
  return startServices({ ...adapters });
}

/**
 * Simulates a kill at this moment. The returned function discards every later write to
 * AsyncStorage and to the photo files, and restarts the services.
 */
export async function captureKill(adapters: FakeAdapters): Promise<() => Promise<void>> {
  const { storedFiles } = adapters.photoFiles;
  const files = new Map(storedFiles);
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return async () => {
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(entries.map(([key, value]) => [key, value ?? '']));
    storedFiles.clear();
    files.forEach((content, fileName) => storedFiles.set(fileName, content));
    await restartServices(adapters);
  };
}
