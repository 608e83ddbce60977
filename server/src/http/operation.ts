import type { z } from 'zod';

/** `user` refuses suspended accounts; `any_account` admits them. */
export type Access = 'public' | 'any_account' | 'user' | 'moderator';

/** One API operation: the source of its validation, its handler types and its OpenAPI entry. */
export interface Operation {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** OpenAPI path template, such as `/reports/{id}`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Defaults to `application/json`. */
  bodyContentType?: 'multipart/form-data';
  /** Success schemas by status; `null` is an empty body. For a stream, the schema of one event. */
  responses: Partial<Record<200 | 201 | 204, z.ZodType | null>>;
  /** Defaults to `application/json`. */
  responseContentType?: 'text/event-stream' | 'text/html' | 'image/jpeg';
}

export function defineOperation<const TOperation extends Operation>(
  operation: TOperation,
): TOperation {
  return operation;
}
