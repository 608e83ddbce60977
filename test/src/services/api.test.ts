import { getErrorMessage } from '@/utils/error-message';
import openApiDocument from '../../../server/openapi.json';
import { FakeProblem } from '../../../dev/fake-api';
import { startTestServices } from '../../../dev/fake-api/test-setup';
import errorTexts from '@/locales/en/errors.json';
import { requestApi } from '@/services/api';
import { resolvePhotoUrl } from '@/services/photo.service';
import { getServerTime } from '@/services/server-clock';

let api, stop;

beforeEach(async () => {
  const services = await startTestServices();
  ({ api, stop } = services);
  await services.signInAs();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await stop();
});

const catchError = (request) => request.catch((error) => error);

describe('requestApi', () => {
  it('encodes path parameters', async () => {
    await catchError(requestApi('get', '/reports/{id}', { path: { id: '../me?a=b' } }));

    expect(api.getRequests('get', '/reports/{id}')[0].params.id).toBe('../me?a=b');
  });

  it('encodes query values', async () => {
    api.handle('get', '/cities', () => ({ items: [], next_cursor: null }));

    await requestApi('get', '/cities', { query: { q: 'İzmir & Şile+#' } });

    expect(api.requests[0].query.q).toBe('İzmir & Şile+#');
  });

  it('sends the language', async () => {
    await requestApi('get', '/me');

    expect(api.requests[0].headers['accept-language']).toBe('en');
  });

  it("rejects with the problem's code, status and Retry-After", async () => {
    api.failNext('get', '/me', new FakeProblem(429, 'rate_limited', 7));

    const error = await catchError(requestApi('get', '/me'));

    expect(error).toMatchObject({ code: 'rate_limited', status: 429, retryAfterMs: 7000 });
  });

  it('rejects with no_connection when no response arrives', async () => {
    api.isReachable = false;

    const error = await catchError(requestApi('get', '/me'));

    expect(error).toMatchObject({ code: 'no_connection', status: null });
  });

  it("rejects a captive portal's page that arrives with status 200", async () => {
    api.handle('get', '/me', () => '<html>Sign in to the Wi-Fi network</html>');

    const error = await catchError(requestApi('get', '/me'));

    expect(error).toMatchObject({ code: 'no_connection' });
  });
});

describe('getServerTime', () => {
  it("corrects a device clock that is an hour ahead, from the response's Date", async () => {
    const realTime = Date.now();
    jest.spyOn(Date, 'now').mockReturnValue(realTime + 3_600_000);

    await requestApi('get', '/me');

    expect(Math.abs(getServerTime() - realTime)).toBeLessThan(60_000);
  });
});

describe('getErrorMessage', () => {
  it.each(openApiDocument.components.schemas.ProblemCode.enum)(
    'has a text for %s',
    async (code) => {
      api.failNext('get', '/me', new FakeProblem(400, code));

      const error = await catchError(requestApi('get', '/me'));

      expect(getErrorMessage(error)).toBe(errorTexts[code]);
    },
  );

  it('gives the generic text for a code of a newer server', async () => {
    api.failNext('get', '/me', new FakeProblem(400, 'future_code'));

    expect(getErrorMessage(await catchError(requestApi('get', '/me')))).toBe(errorTexts.unknown);
  });
});

describe('resolvePhotoUrl', () => {
  it('prefixes a relative URL with the API origin', () => {
    expect(resolvePhotoUrl('/media/a?s=1')).toBe(`${api.baseUrl}/media/a?s=1`);
  });

  it('keeps an absolute URL', () => {
    expect(resolvePhotoUrl('https://photos.example.com/a')).toBe('https://photos.example.com/a');
  });
});
