const INK_COLOR = '#0f172a';
const STROKE_WIDTH = 7;

/** The canvas has a fixed resolution and is scaled by CSS, so rotating the phone keeps the drawing. */
export function createSignaturePad(canvas, onDraw) {
  const context = canvas.getContext('2d');
  Object.assign(context, { strokeStyle: INK_COLOR, lineWidth: STROKE_WIDTH, lineCap: 'round' });
  let stroke = null;
  let hasInk = false;

  function toCanvasPoint(event) {
    const bounds = canvas.getBoundingClientRect();
    const scale = canvas.width / bounds.width;
    return { x: (event.clientX - bounds.left) * scale, y: (event.clientY - bounds.top) * scale };
  }

  function startStroke(event) {
    if (!event.isPrimary) return;
    canvas.setPointerCapture(event.pointerId);
    const point = toCanvasPoint(event);
    stroke = { curveStart: point, controlPoint: point };
  }

  // Curves that join the midpoints of successive samples make a stroke without corners.
  function extendStroke(event) {
    if (!canvas.hasPointerCapture(event.pointerId) || !event.isPrimary) return;
    const { curveStart, controlPoint } = stroke;
    const point = toCanvasPoint(event);
    const midpoint = { x: (controlPoint.x + point.x) / 2, y: (controlPoint.y + point.y) / 2 };
    context.beginPath();
    context.moveTo(curveStart.x, curveStart.y);
    context.quadraticCurveTo(controlPoint.x, controlPoint.y, midpoint.x, midpoint.y);
    context.stroke();
    stroke = { curveStart: midpoint, controlPoint: point };
    hasInk = true;
    onDraw();
  }

  canvas.addEventListener('pointerdown', startStroke);
  canvas.addEventListener('pointermove', extendStroke);
  // Chrome treats a fast stroke as a fling despite `touch-action: none`, and then ignores the next tap.
  canvas.addEventListener('touchmove', (event) => event.preventDefault(), { passive: false });

  return {
    hasInk: () => hasInk,
    clearDrawing() {
      context.clearRect(0, 0, canvas.width, canvas.height);
      hasInk = false;
    },
  };
}
