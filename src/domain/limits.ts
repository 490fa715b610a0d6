// The contract's limits. Forms enforce them, so that the server never refuses a closed visit for its size.
export const MAX_AMOUNT_CENTS = 99_999_999_999;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_REFERENCE_LENGTH = 200;
export const MAX_RECORDS_PER_TYPE = 1000;
export const MAX_DAY_REPORT_ENTRIES = 1000;
export const MAX_SIGNATURE_PATH_LENGTH = 50_000;
