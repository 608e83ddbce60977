import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { i18n } from '@/locales/i18n';
import { ApiError, toApiError } from '@/utils/api-error';
import { updateClockSkew } from './server-clock';
import { getAdapters } from './service-adapters';

const REQUEST_TIMEOUT_MS = 15_000;

// `indexes: null` serializes an array as repeated keys: `need=health&need=adoption`.
const httpClient = create({ timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } });

export function createRequestHeaders(accessToken?: string): Record<string, string> {
  return {
    'Accept-Language': i18n.language,
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  };
}

/** Sends one request and resolves to its body. Every failure is an `ApiError`. */
export async function sendRequest<TBody>(config: AxiosRequestConfig, accessToken?: string) {
  try {
    const response = await httpClient.request<TBody>({
      ...config,
      baseURL: getAdapters().apiBaseUrl,
      headers: { ...config.headers, ...createRequestHeaders(accessToken) },
    });
    // The API answers with a JSON object or with nothing; a captive portal answers with a page.
    if (response.status !== 204 && typeof response.data !== 'object') {
      throw new ApiError('no_connection', `Response of ${config.url} is not a JSON object`);
    }
    updateClockSkew(response.headers.date);
    return response.data;
  } catch (error) {
    if (isAxiosError(error)) updateClockSkew(error.response?.headers.date);
    throw toApiError(error);
  }
}
