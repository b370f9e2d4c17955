export const auth = {
  headlineStart: 'Aussitôt dit,',
  headlineEnd: 'aussitôt signé.',
  message: 'Dictez votre devis sur le chantier. Votre client le signe avant votre départ.',
  example: {
    transcript: '« Pose de 12 m² de carrelage à 45\u00A0euros, fourniture 300 euros »',
    labour: { label: 'Pose de carrelage', detail: '12 m² × 45,00 €', amount: '540,00 €' },
    supply: { label: 'Fourniture', detail: 'Forfait', amount: '300,00 €' },
  },
  googleButton: 'Continuer avec Google',
  footnote: '7 jours d’essai gratuit · Hébergé en Europe',
  providerFailure: 'La connexion n’a pas abouti. Réessayez, ou choisissez un autre compte.',
} as const;
