// Hermes has no Intl.PluralRules, which i18next needs to select the singular for a count of 0.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { fr } from './fr';
import { applyFrenchSpacing } from './typography';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof fr;
  }
}

export const i18n = createInstance();

void i18n
  .use(initReactI18next)
  .use({ type: 'postProcessor', name: 'frenchSpacing', process: applyFrenchSpacing })
  .init({
    lng: 'fr',
    resources: { fr },
    defaultNS: 'common',
    initAsync: false,
    postProcess: 'frenchSpacing',
    // React Native renders strings as text, so HTML escaping would only corrupt apostrophes.
    interpolation: { escapeValue: false },
  });
