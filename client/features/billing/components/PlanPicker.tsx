import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatMoney } from '@/lib/format';
import type { Plan, PlanId } from '@/services';

import { computeYearlySavingPercent, MONTHS_PER_YEAR } from '../planPricing';

const DISPLAY_ORDER: PlanId[] = ['yearly', 'monthly'];

interface PlanPickerProps {
  plans: readonly Plan[];
  value: PlanId;
  onChange: (planId: PlanId) => void;
}

export function PlanPicker({ plans, value, onChange }: PlanPickerProps) {
  const { t } = useTranslation('billing');
  const sortedPlans = DISPLAY_ORDER.flatMap((planId) => plans.filter(({ id }) => id === planId));

  return (
    <View role="radiogroup" aria-label={t('plans.label')} style={styles.plans}>
      {sortedPlans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={plan.id === 'yearly' ? computeYearlySavingPercent(plans) : 0}
          selected={plan.id === value}
          onPress={() => onChange(plan.id)}
        />
      ))}
    </View>
  );
}

interface PlanOptionProps {
  plan: Plan;
  savingPercent: number;
  selected: boolean;
  onPress: () => void;
}

function PlanOption({ plan, savingPercent, selected, onPress }: PlanOptionProps) {
  const { t } = useTranslation('billing', { keyPrefix: 'plans' });
  const { colors } = useTheme();
  const indicatorColors = selected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.textSecondary };
  // A store account outside the euro area is billed in another currency, which formatMoney cannot write.
  const yearlyDetail =
    plan.currency === 'EUR'
      ? t('yearlyDetail', { amount: formatMoney(Math.round(plan.priceCents / MONTHS_PER_YEAR)) })
      : t('singlePayment');

  return (
    <SpringPressable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.option, { backgroundColor: colors.card, borderColor: selected ? colors.accent : colors.border }]}
    >
      <View style={[styles.indicator, indicatorColors]}>
        {selected && <Icon name="check" size={14} tone="onPrimary" />}
      </View>
      <View style={styles.body}>
        <View style={styles.row}>
          <View style={styles.row}>
            <AppText variant="bodyStrong">{t(`${plan.id}.name`)}</AppText>
            {savingPercent > 0 && <Chip tone="success" label={t('saving', { percent: savingPercent })} />}
          </View>
          <AppText variant="bodyStrong" tabular>
            {plan.displayPrice}
          </AppText>
        </View>
        <View style={styles.row}>
          <AppText variant="small" tone="secondary">
            {plan.id === 'yearly' ? yearlyDetail : t('monthlyDetail')}
          </AppText>
          <AppText variant="small" tone="secondary">
            {t(`${plan.id}.period`)}
          </AppText>
        </View>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
  body: { flex: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
