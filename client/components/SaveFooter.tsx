import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OnlineActionFooter } from '@/components/OnlineActionFooter';

interface SaveFooterProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  label?: string;
  onPress: () => void;
}

export function SaveFooter<Values extends FieldValues, Output>({
  control,
  label,
  onPress,
}: SaveFooterProps<Values, Output>) {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control });

  return (
    <OnlineActionFooter
      label={label ?? t('actions.save')}
      errorMessage={errors.root?.message}
      loading={isSubmitting}
      onPress={onPress}
    />
  );
}
