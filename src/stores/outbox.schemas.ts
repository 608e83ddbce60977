import { z } from 'zod';
import type {
  CreateLostPetRequest,
  CreateReportRequest,
  CreateSightingRequest,
} from '@/types/api.types';
import { coordinateSchema, needSchema } from './stored.schemas';

/** A create request without the fields that the outbox supplies. */
type Payload<TRequest> = Omit<TRequest, 'client_uuid' | 'storage_keys' | 'observed_at'>;

export type OutboxContent =
  | { kind: 'report'; payload: Payload<CreateReportRequest> }
  | { kind: 'lost_pet'; payload: Payload<CreateLostPetRequest> }
  | { kind: 'sighting'; payload: Payload<CreateSightingRequest> };

const contentSchema: z.ZodType<OutboxContent> = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('report'),
    payload: coordinateSchema.extend({
      need: needSchema,
      description: z.string(),
      is_emergency: z.boolean(),
    }),
  }),
  z.object({
    kind: z.literal('lost_pet'),
    payload: coordinateSchema.extend({
      name: z.string(),
      species: z.string(),
      description: z.string(),
      contact_note: z.string(),
    }),
  }),
  z.object({
    kind: z.literal('sighting'),
    payload: coordinateSchema.extend({ lost_pet_id: z.string(), note: z.string() }),
  }),
]);

export const outboxItemSchema = z.object({
  clientUuid: z.string(),
  userId: z.string(),
  content: contentSchema,
  /** `storageKey` is null until the photo is uploaded. */
  photos: z.array(z.object({ name: z.string(), storageKey: z.string().nullable() })),
  /** Epoch milliseconds on the server's clock, as far as the app knew it. */
  createdAt: z.number(),
  /** A refused item is never sent again. It is kept until the user edits or discards it. */
  status: z.enum(['pending', 'refused']),
  failureCount: z.int(),
  lastErrorCode: z.string().nullable(),
  /** When the backoff ends, in epoch milliseconds on the device's clock. */
  nextAttemptAt: z.number(),
  /** When the server's `Retry-After` ends. Unlike the backoff, a flush does not skip it. */
  rateLimitedUntil: z.number(),
});

export type OutboxItem = z.infer<typeof outboxItemSchema>;
