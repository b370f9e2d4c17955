import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Quotes: undefined;
  Invoices: undefined;
  Clients: undefined;
  Library: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Dictation: { quoteId?: string; clientId?: string; dictationId?: string } | undefined;
  QuoteEditor: { quoteId: string };
  QuoteDetail: { quoteId: string };
  Signature: { quoteId: string };
  PdfPreview: { path: string; title: string; fileName: string };
  InvoiceDetail: { invoiceId: string };
  ClientDetail: { clientId: string };
  ClientForm: { clientId?: string } | undefined;
  Paywall: undefined;
  CompanyIdentity: undefined;
  ComplianceDocuments: undefined;
  PaymentSettings: undefined;
  QuoteSettings: undefined;
  TradeSettings: undefined;
  DataExport: undefined;
  AccountDeletion: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

/** Selects the set of routes that the root navigator registers. */
export type AppStage = 'signedOut' | 'onboarding' | 'ready';

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
