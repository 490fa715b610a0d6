const WIDTH = 720;
const HEIGHT = 960;

/** A machine's meter panel in a dim room, as a JPEG data URI. */
export function drawMeterPicture(isTorchOn: boolean): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas.getContext("2d") returned null');

  context.translate(WIDTH / 2, HEIGHT / 2);
  fillCenteredBox(context, '#565b63', WIDTH, HEIGHT, 0);
  context.rotate(-0.025);
  drawPanel(context);
  drawVignette(context, isTorchOn);
  drawReadings(context);
  return canvas.toDataURL('image/jpeg', 0.6);
}

function drawPanel(context: CanvasRenderingContext2D): void {
  fillCenteredBox(context, '#2b2e33', 568, 468, 26);
  fillCenteredBox(context, '#a4a9b0', 560, 460, 22);
  fillCenteredBox(context, '#24272b', 500, 236, 16);
  fillCenteredBox(context, '#03120a', 476, 212, 8);

  context.fillStyle = '#2b2e33';
  for (const x of [-250, 250]) {
    for (const y of [-200, 200]) {
      context.beginPath();
      context.arc(x, y, 10, 0, 2 * Math.PI);
      context.fill();
    }
  }
  context.textAlign = 'center';
  context.font = 'bold 30px sans-serif';
  context.fillText('CONTATORI TOTALI', 0, -152);
  context.font = '22px sans-serif';
  context.fillText('NON RIMUOVERE IL SIGILLO', 0, 172);
}

function drawVignette(context: CanvasRenderingContext2D, isTorchOn: boolean): void {
  const gradient = context.createRadialGradient(0, 0, 120, 0, 0, 600);
  gradient.addColorStop(0, isTorchOn ? '#fff6dc14' : '#00000066');
  gradient.addColorStop(1, isTorchOn ? '#00000099' : '#000000e6');
  fillCenteredBox(context, gradient, 2 * WIDTH, 2 * HEIGHT, 0);
}

function drawReadings(context: CanvasRenderingContext2D): void {
  context.font = 'bold 58px monospace';
  context.fillStyle = '#7dffa8';
  context.shadowColor = '#2bff74';
  context.shadowBlur = 16;
  context.fillText('IN  00484150', 0, -22);
  context.fillText('OUT 00343215', 0, 62);
}

function fillCenteredBox(
  context: CanvasRenderingContext2D,
  fillStyle: string | CanvasGradient,
  width: number,
  height: number,
  cornerRadius: number,
): void {
  context.fillStyle = fillStyle;
  context.beginPath();
  context.roundRect(-width / 2, -height / 2, width, height, cornerRadius);
  context.fill();
}
