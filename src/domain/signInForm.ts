// The message of each issue is a translation key under `validation`.
import { z } from 'zod/v3';

export const MAX_CREDENTIAL_LENGTH = 200;

const URL_SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\//i;

export type SignInValues = z.infer<ReturnType<typeof createSignInSchema>>;

export function createSignInSchema(allowsHttp: boolean) {
  return z.object({
    username: z.string().trim().min(1, 'required').max(MAX_CREDENTIAL_LENGTH, 'tooLong'),
    password: z.string().min(1, 'required').max(MAX_CREDENTIAL_LENGTH, 'tooLong'),
    apiUrl: createApiUrlSchema(allowsHttp),
  });
}

/** The address as a collector would type it. */
export function formatOfficeAddress(apiUrl: string): string {
  return apiUrl.replace(/^https:\/\//, '');
}

/** Converts a typed address to a base URL with no trailing slash. The scheme defaults to HTTPS. */
function createApiUrlSchema(allowsHttp: boolean) {
  return z
    .string()
    .trim()
    .min(1, 'required')
    .transform((text) => (URL_SCHEME_PATTERN.test(text) ? text : `https://${text}`))
    .pipe(
      z
        .string()
        .url('officeAddress.invalid')
        .regex(/^https?:\/\/[^\s@?#]+$/i, 'officeAddress.invalid'),
    )
    .transform((text) => new URL(text).href.replace(/\/+$/, ''))
    .pipe(z.string().refine((url) => allowsHttp || url.startsWith('https:'), 'officeAddress.insecure'));
}
