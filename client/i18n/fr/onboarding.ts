export const onboarding = {
  title: 'Bienvenue',
} as const;
