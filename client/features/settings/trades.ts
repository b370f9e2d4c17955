import type { Schemas } from '@/api/types';
import { i18n } from '@/i18n';
import { createSearchFilter } from '@/lib/text';

const TRADE_CODES: Schemas['TradeCode'][] = [
  'electrician',
  'plumber',
  'mason',
  'painter',
  'tiler',
  'joiner',
  'roofer',
  'drywall_fitter',
  'landscaper',
  'gardener',
  'tree_surgeon',
  'pool_installer',
  'cleaning',
  'handyman',
];

export function getTradeName(trade: Schemas['TradeCode']): string {
  return i18n.t(`onboarding:trades.${trade}.name`);
}

/** Matches names and synonyms. A blank query returns every trade. */
export const searchTrades = createSearchFilter(
  TRADE_CODES,
  (trade) => `${getTradeName(trade)} ${i18n.t(`onboarding:trades.${trade}.synonyms`)}`,
);
