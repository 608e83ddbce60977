import fc, { type Arbitrary } from 'fast-check';
import openApiDocument from '../../openapi.json' with { type: 'json' };

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
}

/** Values that a field accepts beyond what its schema says, such as the ids of existing rows. */
export type KnownValues = Record<string, Arbitrary<unknown>>;

const SCHEMAS = openApiDocument.components.schemas as Record<string, JsonSchema>;

const badValueArbitrary = fc.oneof(
  fc.constantFrom<unknown>(
    ...[undefined, null, true, [], {}, [null], ['a', 'a'], { toString: 1 }, { length: 1e9 }],
    ...[-1, 0.5, -186, 90.000001, 2 ** 31, 2 ** 63, 1e308, 5e-324],
    ...['', ' ', '\0', 'a\0b', '\ud800', '%', '_', '\\', "'", '"', '{', ':*&|!(', '\r\n', '../x'],
    ...['NaN', 'Infinity', '1e999', '1e-999', '0x10', '__proto__', 'constructor', 'ǆ'.repeat(50)],
    ...['1,2,3', '0,10,1,5', ',,,', '-186,0,1,1', '🐈'.repeat(501), 'x'.repeat(5000)],
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

const dateTimeArbitrary = fc.oneof(
  fc.constantFrom('0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999999Z'),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
);

/** Includes both bounds and subnormal numbers, which overflow and underflow careless arithmetic. */
function createNumberArbitrary(min: number, max: number): Arbitrary<number> {
  return fc.oneof(
    fc.constantFrom(min, max),
    fc.double({ min, max, noNaN: true }),
    fc.integer({ min: Math.ceil(min), max: Math.floor(max) }),
  );
}

const longitudeArbitrary = createNumberArbitrary(-180, 180);
const latitudeArbitrary = createNumberArbitrary(-90, 90);

export const bboxArbitrary = fc
  .tuple(longitudeArbitrary, latitudeArbitrary, longitudeArbitrary, latitudeArbitrary)
  .map(([west, a, east, b]) => [west, Math.min(a, b), east, Math.max(a, b)].join());

export const cursorArbitrary = fc
  .tuple(fc.oneof(createNumberArbitrary(0, 2 ** 47), badValueArbitrary), fc.uuid())
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

function createValidArbitrary(schema: JsonSchema): Arbitrary<unknown> {
  if (schema.$ref) return createValidArbitrary(resolveSchema(schema));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(createValidArbitrary));
  if (schema.items) return fc.array(createValidArbitrary(schema.items), { maxLength: 3 });
  if (schema.format === 'uuid') return fc.uuid();
  if (schema.format === 'date-time') return dateTimeArbitrary;
  const [type] = [schema.type].flat();
  if (type === 'boolean') return fc.boolean();
  if (type === 'number') return createNumberArbitrary(schema.minimum ?? 0, schema.maximum ?? 1e9);
  const { minLength = 0, maxLength = 20 } = schema;
  return fc.string({ unit: 'binary', minLength, maxLength });
}

function resolveSchema(schema: JsonSchema): JsonSchema {
  return schema.$ref ? (SCHEMAS[schema.$ref.split('/').at(-1) ?? ''] ?? {}) : schema;
}

/**
 * An object for `schema` with at most one bad field. The other fields are valid, so that a bad
 * value which validation lets through reaches the service and the database.
 */
export function createFieldsArbitrary(schema: JsonSchema, knownValues: KnownValues) {
  const { properties = {}, required: requiredKeys = [] } = resolveSchema(schema);
  const fieldNames = Object.keys(properties);
  if (fieldNames.length === 0) return fc.constant({});
  const fields = Object.entries(properties).map(([name, fieldSchema]) => [
    name,
    knownValues[name] ?? createValidArbitrary(fieldSchema),
  ]);
  const validObject = fc.record(Object.fromEntries(fields) as KnownValues, { requiredKeys });
  const objectWithBadField = fc
    .tuple(validObject, fc.constantFrom(...fieldNames), badValueArbitrary)
    .map(([object, name, badValue]) => ({ ...object, [name]: badValue }));
  return fc.oneof(validObject, objectWithBadField);
}

export function createBodyArbitrary(schema: JsonSchema, knownValues: KnownValues) {
  return fc.oneof(
    {
      weight: 9,
      arbitrary: createFieldsArbitrary(schema, knownValues).map((fields) => JSON.stringify(fields)),
    },
    fc.json({ maxDepth: 2 }),
    fc.string(),
  );
}

/** A multipart body whose `photo` is `jpeg` with some bytes overwritten, or other bytes. */
export function createUploadArbitrary(jpeg: Buffer) {
  const corruptJpeg = fc
    .array(fc.tuple(fc.nat(jpeg.length - 1), fc.nat(255)), { maxLength: 20 })
    .map((changes) => {
      const bytes = Uint8Array.from(jpeg);
      for (const [index, value] of changes) bytes[index] = value;
      return bytes;
    });
  const fieldName = fc.oneof({ weight: 5, arbitrary: fc.constant('photo') }, fc.string());
  return fc
    .tuple(fieldName, fc.oneof(corruptJpeg, fc.uint8Array()), fc.string({ unit: 'binary' }))
    .map(([name, bytes, fileName]) => {
      const form = new FormData();
      form.append(name, new Blob([bytes]), fileName);
      return form;
    });
}
