const CONFLICT_MESSAGE =
  'Ce devis a été modifié, envoyé ou supprimé entre-temps. Vos modifications sont conservées dans un nouveau brouillon.';

export const sync = {
  conflict: {
    title: 'Devis modifié sur un autre téléphone',
    message: CONFLICT_MESSAGE,
    messageWithSend: `${CONFLICT_MESSAGE} L’envoi en attente a été annulé.`,
    openCopy: 'Ouvrir ma version',
    later: 'Plus tard',
  },
  sendCancelled: 'Envoi annulé',
  deletionRefused: 'Suppression impossible',
  acknowledge: 'Compris',
  storageFailed:
    'Enregistrement impossible sur ce téléphone. Libérez de l’espace et gardez l’application ouverte jusqu’à la synchronisation.',
} as const;
