import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { PaywallScreen } from '@/features/billing/screens/PaywallScreen';
import { ClientDetailScreen } from '@/features/clients/screens/ClientDetailScreen';
import { ClientFormScreen } from '@/features/clients/screens/ClientFormScreen';
import { DictationScreen } from '@/features/dictation/screens/DictationScreen';
import { PdfPreviewScreen } from '@/features/documents/screens/PdfPreviewScreen';
import { InvoiceDetailScreen } from '@/features/invoices/screens/InvoiceDetailScreen';
import { OnboardingScreen } from '@/features/onboarding/screens/OnboardingScreen';
import { useOpenFirstDictation } from '@/features/onboarding/useOpenFirstDictation';
import { QuoteDetailScreen } from '@/features/quotes/screens/QuoteDetailScreen';
import { QuoteEditorScreen } from '@/features/quotes/screens/QuoteEditorScreen';
import { AccountDeletionScreen } from '@/features/settings/screens/AccountDeletionScreen';
import { CompanyIdentityScreen } from '@/features/settings/screens/CompanyIdentityScreen';
import { ComplianceDocumentsScreen } from '@/features/settings/screens/ComplianceDocumentsScreen';
import { DataExportScreen } from '@/features/settings/screens/DataExportScreen';
import { PaymentSettingsScreen } from '@/features/settings/screens/PaymentSettingsScreen';
import { QuoteSettingsScreen } from '@/features/settings/screens/QuoteSettingsScreen';
import { TradeSettingsScreen } from '@/features/settings/screens/TradeSettingsScreen';
import { SignatureScreen } from '@/features/signature/screens/SignatureScreen';
import type { AppStage, RootStackParamList } from '@/navigation/routes';
import { TabNavigator } from '@/navigation/TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// `presentation: 'modal'` is avoided: on iOS it would cover the sheets, toasts and dialogs rendered at the root.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 300, gestureEnabled: false } as const;

interface RootNavigatorProps {
  stage: AppStage;
}

export function RootNavigator({ stage }: RootNavigatorProps) {
  useOpenFirstDictation(stage);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {stage === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {stage === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
      {stage === 'ready' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="QuoteEditor" component={QuoteEditorScreen} />
          <Stack.Screen name="QuoteDetail" component={QuoteDetailScreen} />
          <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
          <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
          <Stack.Screen name="ClientForm" component={ClientFormScreen} />
          <Stack.Screen name="CompanyIdentity" component={CompanyIdentityScreen} />
          <Stack.Screen name="ComplianceDocuments" component={ComplianceDocumentsScreen} />
          <Stack.Screen name="PaymentSettings" component={PaymentSettingsScreen} />
          <Stack.Screen name="QuoteSettings" component={QuoteSettingsScreen} />
          <Stack.Screen name="TradeSettings" component={TradeSettingsScreen} />
          <Stack.Screen name="DataExport" component={DataExportScreen} />
          <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
          <Stack.Group screenOptions={MODAL_OPTIONS}>
            <Stack.Screen name="Dictation" component={DictationScreen} />
            <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
            <Stack.Screen name="Signature" component={SignatureScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
}
