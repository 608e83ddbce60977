import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createTestUser } from '../support/test-user.js';
import { createDeployment } from './deployment.js';

const deployment = await createDeployment();
const server = await deployment.startProcess();

const MULTIPART_TYPE = 'multipart/form-data; boundary=x';
const PHOTO_PART_HEADER =
  '--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';

/** Sends the start of a body and never its end, so a response shows that the rest is not awaited. */
async function sendUnfinishedBody(path, headers, bodyStart) {
  const user = await createTestUser(server);
  const request = createRequest(server.url + path, {
    method: 'POST',
    headers: { ...headers, Authorization: `Bearer ${user.createAccessToken()}` },
  });
  onTestFinished(() => void request.destroy());
  request.write(bodyStart);
  const [response] = await once(request, 'response');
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
  ['/media', MULTIPART_TYPE, PHOTO_PART_HEADER + 'x'.repeat(11 * 1024 * 1024)],
])('%s refuses a chunked body as it passes its limit', async (path, contentType, bodyStart) => {
  expect(await sendUnfinishedBody(path, { 'Content-Type': contentType }, bodyStart)).toBe(413);
});
