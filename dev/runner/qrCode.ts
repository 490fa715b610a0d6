import { toQR } from 'toqr';

const MARGIN_MODULES = 2;
const BLACK_ON_WHITE = '\x1b[30;107m';
const DEFAULT_COLORS = '\x1b[0m';

/** Draws a QR code for a terminal, with two rows of modules in each line. */
export function renderQrCode(text: string): string {
  const modules = toQR(text);
  const size = Math.sqrt(modules.length);
  const indexes = Array.from({ length: size + 2 * MARGIN_MODULES }, (_, index) => index - MARGIN_MODULES);
  const isDark = (x: number, y: number) => x >= 0 && x < size && modules[y * size + x] === 1;

  function getCharacter(x: number, y: number): string {
    if (isDark(x, y)) return isDark(x, y + 1) ? '█' : '▀';
    return isDark(x, y + 1) ? '▄' : ' ';
  }

  return indexes
    .filter((y) => y % 2 === 0)
    .map((y) => BLACK_ON_WHITE + indexes.map((x) => getCharacter(x, y)).join('') + DEFAULT_COLORS)
    .join('\n');
}
