import { createCanvasContext, encodeCanvasJpeg } from '../adapters/canvas';

const FIELDS = [
  ['Name', 'Sample Person A'],
  ['Member number', 'SAMPLE 8841 2093'],
  ['Plan', 'Family, with dental care'],
] as const;

/** A photo of a fictitious insurance card. */
export function createSampleCard(): Promise<Uint8Array> {
  const [width, height, margin] = [1280, 808, 72];
  const context = createCanvasContext(width, height);
  function drawText(text: string, y: number, font: string, color: string): void {
    context.font = `${font} sans-serif`;
    context.fillStyle = color;
    context.fillText(text, margin, y);
  }
  context.fillStyle = '#eef3fa';
  context.fillRect(0, 0, width, height);
  context.fillStyle = '#24508f';
  context.fillRect(0, 0, width, 210);
  drawText('Example Health Insurance', 134, 'bold 72px', '#ffffff');
  FIELDS.forEach(([label, value], index) => {
    drawText(label, 300 + index * 165, '36px', '#55616f');
    drawText(value, 368 + index * 165, 'bold 56px', '#16202c');
  });
  return encodeCanvasJpeg(context, 88);
}
