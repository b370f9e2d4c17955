import type { BillingService, StorePurchase } from '@/services';

import { showChooser } from './chooser';
import { getLaunchOption } from './launchOptions';
import { buildDevPurchase, SAMPLE_PLANS } from './storeCatalog';

const PENDING_APPROVAL_DELAY_MS = 30_000;

/** A store whose outcomes the developer chooses. */
export function createDevBilling(): BillingService {
  const listeners = new Set<(purchase: StorePurchase) => void>();

  return {
    async getPlans() {
      switch (getLaunchOption('plans')) {
        case 'loading':
          return new Promise(() => {});
        case 'unavailable':
          throw new Error('Simulated store failure: plans=unavailable');
        default:
          return SAMPLE_PLANS;
      }
    },
    async purchase(planId) {
      const purchase = buildDevPurchase(planId);
      const outcome = await showChooser('Achat de test', [
        { value: 'purchased', label: 'Paiement accepté', description: 'Aucun montant n’est débité' },
        { value: 'pending', label: 'Paiement en attente', description: 'Accepté au bout de 30 secondes' },
        { value: 'failed', label: 'Paiement refusé', description: 'La boutique répond par une erreur' },
      ]);
      switch (outcome) {
        case 'purchased':
          return { status: 'purchased', purchase };
        case 'pending':
          setTimeout(() => listeners.forEach((listener) => listener(purchase)), PENDING_APPROVAL_DELAY_MS);
          return { status: 'pending' };
        case 'failed':
          throw new Error(`Simulated store failure: planId=${planId}`);
        case null:
          return { status: 'cancelled' };
      }
    },
    async restore() {
      const outcome = await showChooser('Restauration de test', [
        { value: 'found', label: 'Abonnement retrouvé', description: 'Un abonnement annuel en cours' },
        { value: 'empty', label: 'Aucun achat', description: 'La boutique ne connaît aucun abonnement' },
        { value: 'failed', label: 'Boutique injoignable', description: 'La boutique répond par une erreur' },
      ]);
      if (outcome === 'failed') {
        throw new Error('Simulated store failure during restore');
      }
      return outcome === 'found' ? [buildDevPurchase('yearly')] : [];
    },
    finishPurchase: async () => {},
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async openSubscriptionManagement() {
      await showChooser('La boutique ouvrirait ici vos abonnements', []);
    },
  };
}
