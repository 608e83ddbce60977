import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { AppContext } from '../context.js';
import type { AuthenticatedUser } from './authentication.js';
import type { Operation } from './operation.js';

/** A response body that is already JSON text, such as the output of `json_agg`. */
export class SerializedJson {
  constructor(readonly text: string) {}
}

type MaybePromise<TValue> = TValue | Promise<TValue>;
type Parsed<TSchema> = TSchema extends z.ZodType ? z.output<TSchema> : undefined;

export interface RouteInput<TOperation extends Operation> {
  context: AppContext;
  user: TOperation['access'] extends 'public' ? null : AuthenticatedUser;
  params: Parsed<TOperation['params']>;
  query: Parsed<TOperation['query']>;
  /** A multipart body is left in `request` for the handler to read. */
  body: TOperation extends { bodyContentType: string } ? undefined : Parsed<TOperation['body']>;
  request: Request;
  response: Response;
}

type JsonResult<TResponses> = {
  [TStatus in keyof TResponses]: TResponses[TStatus] extends z.ZodType
    ? { status: TStatus; body: z.output<TResponses[TStatus]> | SerializedJson }
    : { status: TStatus };
}[keyof TResponses];

/** The handler of a stream, page or image writes to `response` and returns nothing. */
type RouteHandler<TOperation extends Operation> = TOperation extends { responseContentType: string }
  ? (input: RouteInput<TOperation>) => Promise<void>
  : (input: RouteInput<TOperation>) => MaybePromise<JsonResult<TOperation['responses']>>;

type UntypedInput = Record<keyof RouteInput<Operation>, unknown>;
type UntypedResult = { status: number; body?: unknown } | undefined;

export interface Route {
  operation: Operation;
  handler(input: UntypedInput): MaybePromise<UntypedResult>;
}

/** Binds a handler to an operation. The router authenticates and validates before calling it. */
export function defineRoute<TOperation extends Operation>(
  operation: TOperation,
  handler: RouteHandler<NoInfer<TOperation>>,
): Route {
  return { operation, handler: handler as Route['handler'] };
}
