/** A problem with the developer's machine. Its one-line message says what to do. */
export class SetupError extends Error {}
