import type { IdentityService } from '@/services';
import { runtimeServices } from '@/services/native/runtimeServices';

import { showChooser } from './chooser';

export const devIdentity: IdentityService = {
  async signIn(provider) {
    const subject = await showChooser('Compte de test', [
      {
        value: `user-${runtimeServices.generateId()}`,
        label: 'Nouveau compte',
        description: 'Vide, au premier jour de l’essai',
      },
      { value: 'pro', label: 'Compte Pro', description: 'Avec des clients, des devis et des factures' },
    ]);
    return subject === null ? null : { provider, identityToken: `dev:${subject}` };
  },
};
