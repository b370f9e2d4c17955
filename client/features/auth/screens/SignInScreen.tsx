import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { spacing } from '@/constants/theme';
import { useServices, type IdentityProvider } from '@/services';
import { useSession } from '@/session';

import { AppleButton } from '../components/AppleButton';
import { DictationExample } from '../components/DictationExample';
import { GoogleButton } from '../components/GoogleButton';
import { SignInNotice } from '../components/SignInNotice';

export function SignInScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();
  const { identity } = useServices();
  const session = useSession();

  const {
    mutate: signIn,
    variables: lastProvider,
    isPending,
    error,
  } = useMutation({
    async mutationFn(provider: IdentityProvider) {
      const credential = await identity.signIn(provider);
      if (credential) {
        await session.signIn(credential);
      }
    },
  });

  function getButtonProps(provider: IdentityProvider) {
    return { loading: isPending && provider === lastProvider, disabled: isPending, onPress: () => signIn(provider) };
  }

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <BrandMark />
          <AppText variant="title">{t('common:appName')}</AppText>
        </View>
        <View style={styles.introduction}>
          <AppText variant="display" role="heading">
            {`${t('headlineStart')}\n`}
            <AppText variant="display" tone="accent">
              {t('headlineEnd')}
            </AppText>
          </AppText>
          <AppText tone="secondary">{t('message')}</AppText>
        </View>
        <DictationExample />
      </ScrollView>
      <View style={styles.footer}>
        <SignInNotice error={error} onRetry={() => lastProvider && signIn(lastProvider)} />
        <AppleButton {...getButtonProps('apple')} />
        <GoogleButton {...getButtonProps('google')} />
        <AppText variant="caption" tone="secondary" align="center" maxFontSizeMultiplier={1.4}>
          {t('footnote')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl, padding: spacing.xxl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  introduction: { gap: spacing.md },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xxl, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
