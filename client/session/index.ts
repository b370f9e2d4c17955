export { useCompany } from './queries';
export { SessionProvider, useAccount, useApi, useSession } from './SessionProvider';
