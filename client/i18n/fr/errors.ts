import type { ApiErrorCode } from '@/api/errors';

const UNKNOWN = 'Un problème est survenu. Réessayez dans un instant.';
const UNAVAILABLE = 'Le service est momentanément indisponible. Réessayez dans un instant.';
const REQUIRED = 'Ce champ est obligatoire.';
const TOO_SMALL = 'Ce nombre est trop petit.';
const TOO_LARGE = 'Ce nombre est trop grand.';

const codes = {
  network_error: 'Connexion requise. Vérifiez votre réseau, puis réessayez.',
  unexpected_response: UNAVAILABLE,
  internal_error: UNKNOWN,
  service_unavailable: UNAVAILABLE,
  invalid_request: 'Cette action n’a pas abouti. Mettez l’application à jour, puis réessayez.',
  validation_failed: 'Une information n’est pas valide. Vérifiez votre saisie.',
  not_found: 'Cet élément n’existe plus.',
  duplicate_id: 'Cet élément existe déjà.',
  idempotency_key_reused: UNKNOWN,
  daily_limit_reached: 'Vous avez atteint la limite du jour. Réessayez demain.',
  file_too_large: 'Ce fichier est trop volumineux.',
  image_too_large: 'Cette image est trop grande. Choisissez-en une plus petite.',
  unsupported_file: 'Ce fichier est illisible ou son format n’est pas accepté.',
  invalid_session: 'Votre session a expiré. Reconnectez-vous : votre travail est conservé.',
  invalid_identity_token: 'La connexion a été refusée. Réessayez, ou choisissez un autre compte.',
  subscription_required: 'Passez à Pro pour continuer. Votre travail est conservé.',
  invalid_purchase: 'Cet achat n’a pas pu être vérifié auprès de la boutique.',
  purchase_inactive: 'Cet abonnement a expiré ou a été remboursé.',
  company_not_found: 'Renseignez d’abord votre entreprise.',
  company_exists: 'Votre entreprise est déjà enregistrée.',
  numbering_started: 'Un document porte déjà un numéro : le premier numéro ne peut plus changer.',
  client_in_use: 'Ce client figure sur un devis envoyé : il ne peut pas être supprimé.',
  client_required: 'Client requis',
  client_phone_required: 'Ajoutez le numéro de téléphone du client pour envoyer par SMS.',
  client_email_required: 'Ajoutez l’adresse e-mail du client pour envoyer par e-mail.',
  client_vat_number_required: 'L’autoliquidation exige le numéro de TVA du client.',
  business_client_required: 'L’autoliquidation est réservée aux clients professionnels.',
  revision_conflict: 'Ce devis a été modifié depuis un autre téléphone.',
  lines_required: 'Ajoutez au moins une ligne au devis.',
  identity_required: 'Complétez l’identité de votre entreprise dans les réglages.',
  total_too_large: 'Le total ne peut pas dépasser 999 999 999,99 €.',
  quote_locked: 'Ce devis a déjà été envoyé : il ne peut plus être modifié.',
  quote_not_sent: 'Ce devis n’a pas encore été envoyé.',
  quote_not_signed: 'Ce devis doit être signé avant d’être facturé.',
  quote_already_signed: 'Ce devis est déjà signé.',
  quote_already_invoiced: 'Ce devis est déjà facturé.',
  quote_refused: 'Ce devis a été refusé.',
  quote_expired: 'Ce devis a expiré. Modifiez-le pour en envoyer une nouvelle version.',
  quote_superseded: 'Ce devis a été remplacé par une nouvelle version.',
  quote_withdrawn: 'Le client s’est rétracté.',
  empty_signature: 'La signature est vide. Signez dans le cadre.',
  date_before_issue: 'Cette date ne peut pas précéder celle du devis.',
  withdrawal_not_allowed: 'La rétractation n’est pas possible pour ce devis.',
  iban_required: 'Ajoutez votre IBAN : il doit figurer sur la facture.',
  date_in_future: 'Cette date ne peut pas être dans le futur.',
  deposit_not_requested: 'Ce devis ne prévoit pas d’acompte.',
  deposit_too_early: 'L’acompte ne peut être demandé que 7 jours après la signature.',
  deposit_already_invoiced: 'L’acompte est déjà facturé.',
  credit_exceeds_invoice: 'L’avoir dépasse le montant restant de la facture.',
  invoice_not_creditable: 'Ce document ne peut pas faire l’objet d’un avoir.',
  invoice_not_payable: 'Ce document n’attend aucun paiement.',
  reminder_not_retryable: 'Cette relance ne peut plus être renvoyée.',
} as const satisfies Record<ApiErrorCode, string>;

/** Keyed by Pydantic's error types and the server's own. */
const fields = {
  missing: REQUIRED,
  string_too_short: REQUIRED,
  string_too_long: 'Ce texte est trop long.',
  too_long: 'Cette liste est trop longue.',
  greater_than: TOO_SMALL,
  greater_than_equal: TOO_SMALL,
  less_than: TOO_LARGE,
  less_than_equal: TOO_LARGE,
  decimal_max_places: 'Ce nombre a trop de chiffres après la virgule.',
  invalid_character: 'Ce texte contient un caractère qui n’est pas accepté.',
  invalid_checksum: 'Ce numéro comporte une erreur. Vérifiez chaque chiffre.',
  invalid_format: 'Ce numéro n’a pas la bonne longueur ou le bon format.',
  invalid_phone: 'Ce numéro de téléphone n’est pas valide.',
  invalid_email: 'Cette adresse e-mail n’est pas valide.',
  invalid_vat_rate: 'Choisissez un taux de TVA de 5,5 %, 10 % ou 20 %.',
} as const;

export const errors = {
  unknown: UNKNOWN,
  invalidField: 'Cette valeur n’est pas valide.',
  storageUnreadable: 'Les données de ce téléphone n’ont pas pu être lues. Rien n’a été effacé.',
  codes,
  fields,
} as const;
