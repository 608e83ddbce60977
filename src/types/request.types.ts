import type { paths } from './api.generated';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that have an operation for `TMethod`. */
export type ApiPath<TMethod extends HttpMethod> = {
  [TPath in keyof paths]: paths[TPath][TMethod] extends object ? TPath : never;
}[keyof paths];

type Operation<TMethod extends HttpMethod, TPath extends keyof paths> = paths[TPath][TMethod];

type OperationParameters<TOperation> = TOperation extends { parameters: infer TParameters }
  ? Omit<TParameters, 'header' | 'cookie'>
  : never;

type OperationBody<TOperation> = TOperation extends { requestBody: { content: infer TContent } }
  ? { body: TContent extends { 'application/json': infer TJson } ? TJson : FormData }
  : { body?: never };

type SuccessResponse<TOperation> = TOperation extends { responses: infer TResponses }
  ? TResponses[keyof TResponses & (200 | 201 | 204)]
  : never;

type ResponseBody<TResponse> = TResponse extends { content: infer TContent }
  ? TContent[keyof TContent]
  : void;

/** The `path`, `query` and `body` of an operation. */
export type ApiInput<TMethod extends HttpMethod, TPath extends keyof paths> = OperationParameters<
  Operation<TMethod, TPath>
> &
  OperationBody<Operation<TMethod, TPath>>;

export type ApiRequestBody<TMethod extends HttpMethod, TPath extends keyof paths> = OperationBody<
  Operation<TMethod, TPath>
>['body'];

/** The body of an operation's success response; for a stream, one event. */
export type ApiResponse<TMethod extends HttpMethod, TPath extends keyof paths> = ResponseBody<
  SuccessResponse<Operation<TMethod, TPath>>
>;
