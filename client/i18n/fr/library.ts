export const library = {
  title: 'Bibliothèque',
} as const;
