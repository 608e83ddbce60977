import type { AxiosRequestConfig } from 'axios';
import type { ApiInput, ApiPath, ApiResponse, HttpMethod } from '@/types/request.types';
import { sendAuthenticated } from './authentication';
import { getActiveSession } from './local-session';
import { sendRequest } from './http-client';

export interface RequestOptions extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'headers' | 'onUploadProgress'
> {
  /** Rejects with `session_ended` unless this user is signed in. */
  userId?: string;
}

interface UntypedInput {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** The argument may be omitted when the operation has no required input. */
type InputArguments<TInput> = object extends TInput
  ? [input?: TInput & RequestOptions]
  : [input: TInput & RequestOptions];

function expandPath(template: string, parameters: Record<string, string> = {}): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(parameters[name] ?? ''),
  );
}

/**
 * Calls one operation of the OpenAPI file and resolves to its response body. Rejects with `ApiError`.
 *
 * @example requestApi('get', '/reports/{id}', { path: { id }, signal })
 */
export function requestApi<TMethod extends HttpMethod, TPath extends ApiPath<TMethod>>(
  method: TMethod,
  pathTemplate: TPath,
  ...[input]: InputArguments<ApiInput<TMethod, TPath>>
): Promise<ApiResponse<TMethod, TPath>> {
  const { path, query, body, userId, ...options } = (input ?? {}) as UntypedInput & RequestOptions;
  const url = expandPath(pathTemplate, path);
  const config = { ...options, method, url, params: query, data: body };
  const send = (accessToken?: string) =>
    sendRequest<ApiResponse<TMethod, TPath>>(config, accessToken);
  const isAnonymous = url.startsWith('/auth/') || (!userId && !getActiveSession());
  return isAnonymous ? send() : sendAuthenticated(send, userId);
}
