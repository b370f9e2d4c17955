export { useCompany, useCompanyTrade, useComplianceDocuments, useEntitlement, useTrades } from './queries';
export { SessionProvider, useAccount, useApi, useSession } from './SessionProvider';
