import { useEffect, useEffectEvent, useRef, type CSSProperties } from 'react';

import type { PdfViewProps } from '@/services';

/** Draws the pages with PDF.js, because headless and mobile browsers have no inline PDF viewer. */
export function BrowserPdfView({ file, accessibilityLabel, onError }: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const container = containerRef.current;
    // Loaded on demand, which keeps PDF.js out of the phone's bundle.
    import('./pdfPages')
      .then(({ renderPdfPages }) => renderPdfPages(file.uri))
      .then(
        (canvases) => container?.replaceChildren(...canvases),
        () => reportError(),
      );
  }, [file.uri]);

  return (
    <div key={file.uri} ref={containerRef} role="document" aria-label={accessibilityLabel} style={containerStyle} />
  );
}

const containerStyle: CSSProperties = { flex: '1 1 0', minHeight: 0, overflowY: 'auto' };
