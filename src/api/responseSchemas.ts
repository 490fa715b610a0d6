// These tell the API's JSON from any other response. The generated types describe the remaining fields.
import { z } from 'zod/v3';

const identified = z.object({ id: z.string() });
const masterRow = identified.extend({ updatedAt: z.string() });

const visitStatus = identified.extend({
  revision: z.number().int(),
  state: z.enum(['accepted', 'rejected', 'voided']),
  previousReadings: z.array(z.object({ machineId: z.string() })),
  missingPhotoIds: z.array(z.string()),
});

const dayReportStatus = identified.extend({
  confirmation: z.object({ receivedCashCents: z.number().int() }).nullable(),
});

export const problemSchema = z.object({ status: z.number().int(), code: z.string(), detail: z.string() });

export const emptyBodySchema = z.undefined();

export const loginResultSchema = z.object({
  token: z.string(),
  receiptSeries: z.string(),
  user: identified,
  company: identified,
});

export const masterDataSchema = z.object({
  company: identified,
  venues: z.array(masterRow),
  machines: z.array(masterRow),
  nextSince: z.string(),
});

export const visitChangesSchema = z.object({
  visits: z.array(visitStatus),
  movements: z.array(identified),
  dayReports: z.array(dayReportStatus),
  nextSince: z.string(),
});

/** The server holds an older revision than the submitted one only when the visit is voided. */
export function createAcknowledgementSchema(visitId: string, revision: number) {
  return visitStatus
    .extend({
      id: z.literal(visitId),
      venue: masterRow,
      machines: z.array(masterRow),
      refusedPhotoIds: z.array(z.string()),
    })
    .refine((status) => status.revision >= revision || status.state === 'voided');
}

export function createDayReportStatusSchema(dayReportId: string) {
  return dayReportStatus.extend({ id: z.literal(dayReportId) });
}
