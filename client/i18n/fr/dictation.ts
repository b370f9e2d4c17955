export const dictation = {
  title: 'Nouveau devis',
} as const;
