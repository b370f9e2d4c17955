import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps } from '../types';

const DATA_URL_PREFIX = 'data:image/png;base64,';

/** Hides the library's frame and its English buttons. */
const CANVAS_CSS = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({
  ref,
  accessibilityLabel,
  penColor,
  backgroundColor,
  onChange,
  onDrawingChange,
  style,
}: SignaturePadProps) {
  const canvasRef = useRef<SignatureViewRef>(null);
  useImperativeHandle(ref, () => ({ clear: () => canvasRef.current?.clearSignature() }));

  function handleStrokeEnd() {
    onDrawingChange(false);
    canvasRef.current?.readSignature();
  }

  return (
    <View accessible accessibilityLabel={accessibilityLabel} style={style}>
      <SignatureCanvas
        ref={canvasRef}
        penColor={penColor}
        backgroundColor={backgroundColor}
        minWidth={1}
        maxWidth={3}
        webStyle={CANVAS_CSS}
        nestedScrollEnabled
        onBegin={() => onDrawingChange(true)}
        onEnd={handleStrokeEnd}
        onOK={(dataUrl) => onChange(dataUrl.slice(DATA_URL_PREFIX.length))}
        onEmpty={() => onChange(null)}
        onClear={() => onChange(null)}
      />
    </View>
  );
}
