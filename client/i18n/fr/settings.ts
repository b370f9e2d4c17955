export const settings = {
  title: 'Réglages',
  identityTitle: 'Mon entreprise',
  documentsTitle: 'Attestations',
  paymentTitle: 'Paiement',
  quoteTitle: 'Devis',
  tradeTitle: 'Métier',
  exportTitle: 'Exporter mes données',
  deletionTitle: 'Supprimer mon compte',
} as const;
