import { useImperativeHandle, useRef, type CSSProperties, type PointerEvent } from 'react';
import { View } from 'react-native';

import type { SignaturePadProps } from '@/services';

const PIXEL_RATIO = 2;
const LINE_WIDTH = 2.5;

type CanvasEvent = PointerEvent<HTMLCanvasElement>;

export function BrowserSignaturePad({ ref, accessibilityLabel, style, ...props }: SignaturePadProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const isEmptyRef = useRef(true);

  useImperativeHandle(ref, () => ({
    clear() {
      canvasRef.current?.getContext('2d')?.reset();
      isEmptyRef.current = true;
      props.onChange(null);
    },
  }));

  function prepareCanvas(canvas: HTMLCanvasElement, context: CanvasRenderingContext2D) {
    canvas.width = canvas.clientWidth * PIXEL_RATIO;
    canvas.height = canvas.clientHeight * PIXEL_RATIO;
    context.fillStyle = props.backgroundColor;
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    Object.assign(context, { strokeStyle: props.penColor, lineWidth: LINE_WIDTH, lineCap: 'round', lineJoin: 'round' });
  }

  function startStroke(event: CanvasEvent) {
    const canvas = event.currentTarget;
    const context = canvas.getContext('2d');
    if (context && isEmptyRef.current) {
      prepareCanvas(canvas, context);
      isEmptyRef.current = false;
    }
    canvas.setPointerCapture(event.pointerId);
    context?.beginPath();
    extendStroke(event);
    props.onDrawingChange(true);
  }

  function extendStroke({ currentTarget: canvas, pointerId, nativeEvent }: CanvasEvent) {
    if (canvas.hasPointerCapture(pointerId)) {
      const context = canvas.getContext('2d');
      context?.lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
      context?.stroke();
    }
  }

  function endStroke({ currentTarget: canvas }: CanvasEvent) {
    props.onDrawingChange(false);
    props.onChange(canvas.toDataURL('image/png').replace(/^.*,/, ''));
  }

  return (
    <View style={[{ backgroundColor: props.backgroundColor }, style]}>
      <canvas
        ref={canvasRef}
        role="img"
        aria-label={accessibilityLabel}
        style={canvasStyle}
        onPointerDown={startStroke}
        onPointerMove={extendStroke}
        onLostPointerCapture={endStroke}
      />
    </View>
  );
}

const canvasStyle: CSSProperties = { position: 'absolute', width: '100%', height: '100%', touchAction: 'none' };
