export const clients = {
  title: 'Clients',
  detailTitle: 'Client',
  formTitle: 'Nouveau client',
} as const;
