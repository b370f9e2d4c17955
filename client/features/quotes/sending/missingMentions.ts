import type { Client, Company } from '@/api/types';
import { SOLE_TRADER_FORMS } from '@/features/settings/companySchemas';
import type { ComplianceDocument } from '@/features/settings/documents/documentTypes';
import type { Draft } from '@/sync/draft';

export type Mention =
  'clientAddress' | 'schedule' | 'wasteManagement' | 'companyContact' | 'registration' | 'insurer' | 'mediator';

export interface MentionSources {
  draft: Pick<Draft, 'workStart' | 'workDuration' | 'wasteManagement'>;
  client: Client | null;
  company: Company;
  documents: Pick<ComplianceDocument, 'type' | 'insurerName' | 'policyNumber' | 'coverageArea'>[];
}

/** Lists the mandatory mentions that the PDF would lack. None of them blocks a send. */
export function listMissingMentions({ draft, client, company, documents }: MentionSources): Mention[] {
  const isForConsumer = client?.kind === 'person';
  const isIncorporated = company.legalForm !== null && !SOLE_TRADER_FORMS.includes(company.legalForm);
  const insurance = documents.find(({ type }) => type === 'decennale');
  const isInsuranceComplete = !insurance || (insurance.insurerName && insurance.policyNumber && insurance.coverageArea);

  const checks: { mention: Mention; isMissing: boolean }[] = [
    { mention: 'clientAddress', isMissing: !client?.address },
    { mention: 'schedule', isMissing: isForConsumer && !(draft.workStart && draft.workDuration) },
    { mention: 'wasteManagement', isMissing: company.trade !== 'cleaning' && !draft.wasteManagement },
    { mention: 'companyContact', isMissing: !(company.phone && company.email) },
    { mention: 'registration', isMissing: isIncorporated && (company.shareCapital === null || !company.rcsCity) },
    { mention: 'insurer', isMissing: !isInsuranceComplete },
    { mention: 'mediator', isMissing: isForConsumer && !company.mediatorName },
  ];
  return checks.filter(({ isMissing }) => isMissing).map(({ mention }) => mention);
}
