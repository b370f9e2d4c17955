export const billing = {
  title: 'Aussitôt Pro',
} as const;
