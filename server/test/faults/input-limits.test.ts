import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { expect, test, vi } from 'vitest';
import { createTemporaryDirectory, listFileNames } from '../support/temporary-directory.js';
import { createTestUser } from '../support/test-user.js';
import { createDeployment, WAIT_OPTIONS } from './deployment.js';

const uploadDirectory = await createTemporaryDirectory();
const deployment = await createDeployment();
const server = await deployment.startProcess({ TMPDIR: uploadDirectory, TSX_DISABLE_CACHE: '1' });

const MULTIPART_TYPE = 'multipart/form-data; boundary=x';
const PHOTO_PART_HEADER =
  '--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
const OVERSIZED_PHOTO_PART = PHOTO_PART_HEADER + 'x'.repeat(11 * 1024 * 1024);

/** Sends the start of a body and never its end, so a response shows that the rest is not awaited. */
async function sendUnfinishedBody(path, headers, bodyStart) {
  const user = await createTestUser(server);
  const request = createRequest(server.url + path, {
    method: 'POST',
    headers: { ...headers, Authorization: `Bearer ${user.createAccessToken()}` },
  });
  request.write(bodyStart);
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

test.each([
  ['/reports', 'application/json'],
  ['/media', MULTIPART_TYPE],
])('%s refuses a declared length past its limit at once', async (path, contentType) => {
  const headers = { 'Content-Type': contentType, 'Content-Length': 1_000_000_000 };

  expect(await sendUnfinishedBody(path, headers, '{')).toBe(413);
});

test.each([
  ['/reports', 'application/json', `{"description":"${'x'.repeat(40_000)}`],
  ['/media', MULTIPART_TYPE, OVERSIZED_PHOTO_PART],
])('%s refuses a chunked body as it passes its limit', async (path, contentType, bodyStart) => {
  expect(await sendUnfinishedBody(path, { 'Content-Type': contentType }, bodyStart)).toBe(413);
});

test('/media removes the temporary file of a refused upload', async () => {
  await sendUnfinishedBody('/media', { 'Content-Type': MULTIPART_TYPE }, OVERSIZED_PHOTO_PART);

  await vi.waitFor(async () => {
    expect(await listFileNames(uploadDirectory)).toEqual([]);
  }, WAIT_OPTIONS);
});
