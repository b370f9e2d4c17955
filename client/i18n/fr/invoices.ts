export const invoices = {
  title: 'Factures',
  detailTitle: 'Facture',
} as const;
