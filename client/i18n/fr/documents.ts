export const documents = {
  title: 'Aperçu',
} as const;
