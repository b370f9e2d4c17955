import { z } from 'zod';

import { i18n } from '@/i18n';
import { amountSchema, createTextSchema } from '@/lib/fieldSchemas';
import { formatMoney } from '@/lib/format';

const reasonSchema = createTextSchema(500);

/** Gives `amountTTC` in cents. A full credit ignores the typed amount and gives `creditableTTC`. */
export function createCreditNoteSchema(creditableTTC: number) {
  const rangeMessage = i18n.t('invoices:creditNote.amountOutOfRange', { maximum: formatMoney(creditableTTC) });

  return z.discriminatedUnion('scope', [
    z.object({ scope: z.literal('full'), amountTTC: z.string().transform(() => creditableTTC), reason: reasonSchema }),
    z.object({
      scope: z.literal('partial'),
      amountTTC: amountSchema.pipe(z.number().min(1, rangeMessage).max(creditableTTC, rangeMessage)),
      reason: reasonSchema,
    }),
  ]);
}
