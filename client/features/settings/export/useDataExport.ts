import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { unwrapResponse } from '@/api/client';
import { getToday } from '@/lib/dates';
import { useServices } from '@/services';
import { useApi } from '@/session';

import { writeArchives } from './archives';

/** The manifest holds every table, which weighs megabytes for a large company. */
const MANIFEST_TIMEOUT_MS = 120_000;

/** An export in progress stops when the component unmounts. */
export function useDataExport() {
  const { t } = useTranslation('settings');
  const api = useApi();
  const { files } = useServices();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const {
    mutate,
    data: archives,
    isPending,
    error,
  } = useMutation({
    async mutationFn(signal: AbortSignal) {
      const manifest = await unwrapResponse(api.GET('/export', { signal, timeoutMs: MANIFEST_TIMEOUT_MS }));
      const baseName = t('export.archiveName', { date: getToday() });
      return writeArchives(manifest, {
        baseName,
        files,
        downloadBytes: api.downloadBytes,
        // Whole percents keep a large export from rendering once for each document.
        onProgress: (value) => setProgress(Math.floor(value * 100) / 100),
        signal,
      });
    },
  });

  function startExport() {
    controllerRef.current = new AbortController();
    setProgress(0);
    mutate(controllerRef.current.signal);
  }

  return { startExport, archives, progress, isPending, error };
}
