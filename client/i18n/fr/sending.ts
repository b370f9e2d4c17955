export const sending = {
  title: 'Envoyer le devis',
} as const;
