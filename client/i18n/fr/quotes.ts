export const quotes = {
  title: 'Devis',
} as const;
