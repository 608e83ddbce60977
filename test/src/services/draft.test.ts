import { getDraft, updateDraft } from '@/stores/draft.store';
import { pickPhotos, restartServices } from '../../../dev/fake-api/outbox-test-support';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import { addDraftPhotos, discardDraft } from '@/services/draft.service';
import { importPhoto } from '@/services/photo.service';
import { signOut } from '@/services/session.service';

let adapters, signInAs, stop;

beforeEach(async () => {
  ({ adapters, signInAs, stop } = await startTestServices());
  await signInAs();
});

afterEach(() => stop());

const listPhotos = () => adapters.photoFiles.listPhotos();

it('keeps a draft and its photos across a restart', async () => {
  await updateDraft('report', { values: { description: 'Kitten under a van' }, step: 1 });
  await addDraftPhotos('report', await pickPhotos(adapters, 2));
  const draft = getDraft('report');

  await restartServices(adapters);

  expect(getDraft('report')).toEqual(draft);
  expect(await listPhotos()).toEqual(draft.photoNames);
});

it('does not show a draft to another user', async () => {
  await updateDraft('report', { step: 1 });

  await signOut();
  await signInAs();

  expect(getDraft('report')).toBeUndefined();
});

it('stores at most 3 photos', async () => {
  await addDraftPhotos('report', await pickPhotos(adapters, 4));

  expect(getDraft('report').photoNames).toHaveLength(3);
  expect(await listPhotos()).toHaveLength(3);
});

it('adds the readable photos when one is unreadable', async () => {
  const uris = ['file:///missing.jpg', ...(await pickPhotos(adapters, 1))];

  await expect(addDraftPhotos('report', uris)).rejects.toThrow('missing.jpg');

  expect(getDraft('report').photoNames).toHaveLength(1);
});

it('does not recreate a draft that is discarded during encoding', async () => {
  const { encodeJpeg } = adapters.photoFiles;
  adapters.photoFiles.encodeJpeg = (uri) => discardDraft('report').then(() => encodeJpeg(uri));

  await addDraftPhotos('report', await pickPhotos(adapters, 1));

  expect(getDraft('report')).toBeUndefined();
  expect(await listPhotos()).toEqual([]);
});

it('deletes at launch a photo that nothing names', async () => {
  await importPhoto((await pickPhotos(adapters, 1))[0]);

  await restartServices(adapters);

  expect(await listPhotos()).toEqual([]);
});
