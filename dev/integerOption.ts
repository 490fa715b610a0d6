export const MAX_PORT = 65_535;

export function parseIntegerOption(optionName: string, text: string, max: number): number {
  if (!/^[1-9]\d*$/.test(text) || Number(text) > max) {
    throw new Error(`--${optionName}=${text} is not an integer from 1 to ${max}`);
  }
  return Number(text);
}
