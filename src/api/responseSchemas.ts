// These tell the API's JSON from any other response. The generated types describe the remaining fields.
import { z } from 'zod/v3';

const recordSchema = z.object({ id: z.string() });
const masterRowSchema = recordSchema.extend({ updatedAt: z.string() });

const visitStatusSchema = recordSchema.extend({
  revision: z.number().int(),
  state: z.enum(['accepted', 'rejected', 'voided']),
  previousReadings: z.array(z.object({ machineId: z.string() })),
  missingPhotoIds: z.array(z.string()),
});

const dayReportStatusSchema = recordSchema.extend({
  confirmation: z.object({ receivedCashCents: z.number().int() }).nullable(),
});

export const problemSchema = z.object({ status: z.number().int(), code: z.string(), detail: z.string() });

export const emptyBodySchema = z.undefined();

export const loginResultSchema = z.object({
  token: z.string(),
  receiptSeries: z.string(),
  user: recordSchema,
  company: recordSchema,
});

export const masterDataSchema = z.object({
  company: recordSchema,
  venues: z.array(masterRowSchema),
  machines: z.array(masterRowSchema),
  nextSince: z.string(),
});

export const visitChangesSchema = z.object({
  visits: z.array(visitStatusSchema),
  movements: z.array(recordSchema),
  dayReports: z.array(dayReportStatusSchema),
  nextSince: z.string(),
});

/** The server holds an older revision than the submitted one only when the visit is voided. */
export function createAcknowledgementSchema(visitId: string, revision: number) {
  return visitStatusSchema
    .extend({
      id: z.literal(visitId),
      venue: masterRowSchema,
      machines: z.array(masterRowSchema),
      refusedPhotoIds: z.array(z.string()),
    })
    .refine((status) => status.revision >= revision || status.state === 'voided');
}

export function createDayReportStatusSchema(dayReportId: string) {
  return dayReportStatusSchema.extend({ id: z.literal(dayReportId) });
}
