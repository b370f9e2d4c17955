export const onboarding = {
  progress: 'Étape {{stepNumber}} sur {{stepCount}}',
  name: {
    title: 'Comment s’appelle votre entreprise ?',
    message: 'Ce nom figurera en tête de vos devis.',
    label: 'Nom de l’entreprise',
    placeholder: 'Ex. : Atelier Rousseau',
    switchAccount: 'Changer de compte',
  },
  trade: {
    title: 'Quel est votre métier ?',
    message: 'Il règle la TVA, les unités et le vocabulaire.',
    label: 'Métier',
    search: 'Rechercher un métier',
    noResults: 'Aucun métier ne correspond. « Multiservices » convient à toutes les activités.',
    required: 'Choisissez votre métier.',
    submit: 'Dicter mon premier devis',
  },
  trades: {
    electrician: { name: 'Électricien', synonyms: 'électricienne électricité domotique alarme photovoltaïque borne' },
    plumber: {
      name: 'Plombier',
      synonyms: 'plombière plomberie chauffagiste chauffage sanitaire climatisation frigoriste pompe à chaleur',
    },
    mason: { name: 'Maçon', synonyms: 'maçonnerie gros œuvre béton terrassier terrassement tailleur de pierre' },
    painter: {
      name: 'Peintre',
      synonyms: 'peinture en bâtiment décorateur décoratrice façadier ravalement papier peint',
    },
    tiler: { name: 'Carreleur', synonyms: 'carreleuse carrelage faïence mosaïste solier chapiste' },
    joiner: {
      name: 'Menuisier',
      synonyms: 'menuisière menuiserie ébéniste cuisiniste parqueteur fenêtres bois agenceur vitrier',
    },
    roofer: {
      name: 'Couvreur',
      synonyms: 'couvreuse couverture toiture zingueur zinguerie charpentier charpente étancheur',
    },
    drywall_fitter: { name: 'Plaquiste', synonyms: 'placo plâtrier plâtrerie jointeur cloisons isolation plafonds' },
    landscaper: { name: 'Paysagiste', synonyms: 'paysage aménagement extérieur terrasse clôture jardin' },
    gardener: { name: 'Jardinier', synonyms: 'jardinière jardinage espaces verts tonte haies' },
    tree_surgeon: { name: 'Élagueur', synonyms: 'élagueuse élagage arboriste grimpeur abattage bûcheron arbres' },
    pool_installer: { name: 'Pisciniste', synonyms: 'piscines piscinier spa bassin' },
    cleaning: { name: 'Nettoyage', synonyms: 'ménage propreté entretien laveur de vitres' },
    handyman: {
      name: 'Multiservices',
      synonyms: 'bricolage bricoleur homme toutes mains dépannage rénovation serrurier tous corps d’état autre',
    },
  },
} as const;
