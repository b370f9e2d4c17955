import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createTextSchema } from '@/lib/fieldSchemas';

const MAX_TRANSCRIPT_LENGTH = 10_000;

const transcriptSchema = z.object({ transcript: createTextSchema(MAX_TRANSCRIPT_LENGTH) });

export type TranscriptForm = ReturnType<typeof useTranscriptForm>;

export function useTranscriptForm(initialTranscript: string | null) {
  return useForm({ resolver: zodResolver(transcriptSchema), defaultValues: { transcript: initialTranscript ?? '' } });
}
