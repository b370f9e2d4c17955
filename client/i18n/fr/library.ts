export const library = {
  title: 'Bibliothèque',
  search: 'Prestation ou fourniture',
  add: 'Ajouter un article',
  filters: { all: 'Tout', labour: 'Main-d’œuvre', supply: 'Fournitures' },
  row: {
    perUnit: 'HT / {{unit}}',
    usageCount_one: '{{count}} devis',
    usageCount_other: '{{count}} devis',
  },
  empty: {
    title: 'Enregistrez vos prix habituels',
    message: 'Dictez ensuite « 3 heures de main-d’œuvre » : votre prix s’inscrit tout seul.',
  },
  usualItems: {
    title: 'Suggestions pour votre métier',
    perUnit: 'Par {{unit}}',
    flatRate: 'Au forfait',
    setPrice: 'Mon prix',
    setPriceLabel: 'Fixer mon prix : {{label}}',
  },
  sheet: {
    createTitle: 'Nouvel article',
    editTitle: 'Modifier l’article',
    labelHelp: 'Écrivez-la comme vous la dictez.',
    priceSuffix: '€ / {{unit}}',
    priceHelp: 'Vos devis existants gardent leur prix.',
    duplicate: 'Cet article existe déjà avec cette unité.',
    delete: 'Supprimer l’article',
    deleted: 'Article supprimé',
    saved: 'Article enregistré',
  },
  rejection: {
    title: 'Article à corriger',
    discardNew: 'Abandonner cet article',
    discardEdit: 'Revenir à la version précédente',
  },
} as const;
