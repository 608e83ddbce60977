import { z } from 'zod';
import { PROBLEM_STATUS_BY_CODE, type ProblemCode } from './problem.js';

export const MAX_PHOTO_COUNT = 3;

const NUL_OR_LONE_SURROGATE = /[\0\p{Surrogate}]/u;
const DECIMAL_NUMBER = /^-?\d+(\.\d+)?(e[-+]?\d+)?$/i;

/** A string that PostgreSQL can store unchanged. */
export const storableStringSchema = z
  .string()
  .refine(
    (value) => !NUL_OR_LONE_SURROGATE.test(value),
    'must not contain NUL or a lone surrogate',
  );

/** Adds length limits that are counted in code points. */
export function limitCodePoints(schema: z.ZodString, minLength: number, maxLength: number) {
  return schema
    .refine((value) => {
      const codePointCount = Array.from(value).length;
      return codePointCount >= minLength && codePointCount <= maxLength;
    }, `length must be between ${minLength} and ${maxLength} code points`)
    .meta({ minLength, maxLength });
}

/** Trimmed, NFC-normalized text whose length is counted in code points. */
export function createTextSchema(minLength: number, maxLength: number) {
  return limitCodePoints(storableStringSchema.trim().normalize('NFC'), minLength, maxLength);
}

/** A number in a query string. Unlike `z.coerce.number()`, it refuses the empty string. */
export function createQueryNumberSchema(min: number, max: number) {
  return z
    .preprocess(
      (value) => (typeof value === 'string' && DECIMAL_NUMBER.test(value) ? Number(value) : value),
      z.number().min(min).max(max),
    )
    .nonoptional()
    .meta({ type: 'number', minimum: min, maximum: max });
}

export function createListSchema<TItem extends z.ZodType>(itemSchema: TItem) {
  return z.object({ items: z.array(itemSchema), next_cursor: z.string().nullable() });
}

/** Lowercased, so that it compares equal to the ids that PostgreSQL returns. */
export const uuidSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime();
export const observedAtSchema = z.iso.datetime({ offset: true }).optional();
export const countSchema = z.int().min(0);
export const idParamsSchema = z.object({ id: uuidSchema });
export const cursorQuerySchema = z.object({ cursor: z.string().max(200).optional() });

/**
 * A stored coordinate such as 5e-324 makes the areas in a GiST index underflow, after which
 * PostgreSQL refuses other inserts too. 1e-9 degrees is 0.1 mm.
 */
function flushToZero(degrees: number): number {
  return Math.abs(degrees) < 1e-9 ? 0 : degrees;
}

export const positionShape = {
  lat: z.number().min(-90).max(90).overwrite(flushToZero),
  lng: z.number().min(-180).max(180).overwrite(flushToZero),
};

export const positionQueryShape = {
  lat: createQueryNumberSchema(-90, 90),
  lng: createQueryNumberSchema(-180, 180),
};

export const languageSchema = z.enum(['en', 'es', 'tr']).meta({ id: 'Language' });
export const needSchema = z.enum(['health', 'food_water', 'adoption']).meta({ id: 'Need' });

/** All that one user may learn about another. */
export const publicUserSchema = z
  .object({ id: uuidSchema, first_name: z.string() })
  .meta({ id: 'PublicUser' });

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z
      .enum(Object.keys(PROBLEM_STATUS_BY_CODE) as [ProblemCode, ...ProblemCode[]])
      .meta({ id: 'ProblemCode' }),
    detail: z.string(),
    errors: z.record(z.string(), z.array(z.string())).optional(),
  })
  .meta({ id: 'Problem' });

export type Language = z.infer<typeof languageSchema>;
export type Need = z.infer<typeof needSchema>;
export type PublicUser = z.infer<typeof publicUserSchema>;
