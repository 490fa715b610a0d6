// The contract's limits. Forms enforce them, so that the server never refuses a closed visit for its size.
export const MAX_AMOUNT_CENTS = 99_999_999_999;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_REFERENCE_LENGTH = 200;
export const MAX_RECORDS_PER_TYPE = 1000;
export const MAX_SIGNATURE_PATH_LENGTH = 50_000;
/** Leaves room in a 32 MiB request for a 5 MiB photo. */
export const MAX_SUBMISSION_BYTES = 26 * 2 ** 20;
/** This many entries fit in a 1 MiB request, whatever the venues' names. */
export const MAX_DAY_REPORT_ENTRIES = 500;
