import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormFields';
import { companyNameSchema } from '@/features/settings/companySchemas';
import { useSession } from '@/session';

import { OnboardingStep } from './OnboardingStep';

const schema = z.object({ name: companyNameSchema });

interface NameStepProps {
  initialName: string;
  onSubmit: (name: string) => void;
}

export function NameStep({ initialName, onSubmit }: NameStepProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { signOut } = useSession();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: { name: initialName } });
  const submitName = () => handleSubmit(({ name }) => onSubmit(name))();

  return (
    <OnboardingStep
      stepNumber={1}
      title={t('name.title')}
      message={t('name.message')}
      footer={<Button label={t('common:actions.continue')} onPress={submitName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        size="large"
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
        returnKeyType="next"
        onSubmitEditing={submitName}
      />
      <Button
        label={t('name.switchAccount')}
        variant="text"
        size="small"
        onPress={signOut}
        style={styles.switchButton}
      />
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  switchButton: { marginTop: 'auto' },
});
