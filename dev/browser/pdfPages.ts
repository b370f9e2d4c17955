import { getDocument } from 'unpdf/pdfjs';

import { readBlob } from './files';

const RENDER_SCALE = 2;

export async function renderPdfPages(uri: string): Promise<HTMLCanvasElement[]> {
  const blob = await readBlob(uri);
  const pdf = await getDocument({ data: await blob.arrayBuffer() }).promise;
  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 16px';
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.loadingTask.destroy();
  return canvases;
}
