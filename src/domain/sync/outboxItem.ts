import { z } from 'zod/v3';

const syncErrorCodeSchema = z.enum([
  'unreachable',
  'timeout',
  'invalid_response',
  'conflict',
  'refused',
  'server_error',
  'phone_error',
]);

export type SyncErrorCode = z.infer<typeof syncErrorCodeSchema>;

export const outboxItemSchema = z.object({
  id: z.string(),
  entity: z.enum(['visit', 'dayReport']),
  recordId: z.string(),
  companyId: z.string(),
  userId: z.string(),
  /** Names the content to send. The content stays in SQLite, because AsyncStorage holds 6 MB on Android. */
  payload: z.object({ revision: z.number().int() }),
  /** The failures since the item's last successful request. */
  attempts: z.number().int(),
  lastError: syncErrorCodeSchema.nullable(),
  backoff: z.object({ startTimeMs: z.number(), delayMs: z.number() }).nullable(),
});

export type OutboxItem = z.infer<typeof outboxItemSchema>;

/** A record that SQLite holds as unsent. */
export type UnsentRecord = Pick<OutboxItem, 'entity' | 'recordId' | 'companyId' | 'userId' | 'payload'>;
