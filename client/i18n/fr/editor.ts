export const editor = {
  title: 'Brouillon',
} as const;
