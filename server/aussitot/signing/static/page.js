import { createSignaturePad } from './signature-pad.js';

const HTTP_CONFLICT = 409;
const NETWORK_ERROR_MESSAGE = 'Votre réponse n’est pas partie. Vérifiez votre connexion, puis réessayez.';
const SERVER_ERROR_MESSAGE = 'Votre réponse n’a pas pu être enregistrée. Réessayez dans un instant.';
const MESSAGES_BY_ERROR_CODE = { empty_signature: 'Votre signature est trop petite. Signez à nouveau dans le cadre.' };

/** Resolves to an error message, or to null once the quote has an outcome to show. */
async function postAnswer(url, body) {
  try {
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
    // A conflict means that the quote was answered, replaced or expired after this page was loaded.
    if (response.ok || response.status === HTTP_CONFLICT) return null;
    const { code } = await response.json();
    return MESSAGES_BY_ERROR_CODE[code] ?? SERVER_ERROR_MESSAGE;
  } catch {
    return NETWORK_ERROR_MESSAGE;
  }
}

async function submitForm(form, body) {
  const submitButton = form.querySelector('[type=submit]');
  const errorElement = form.querySelector('[data-request-error]');
  submitButton.disabled = true;
  errorElement.textContent = '';
  const errorMessage = await postAnswer(form.action, body);
  if (errorMessage) {
    errorElement.textContent = errorMessage;
    submitButton.disabled = false;
  } else {
    history.scrollRestoration = 'manual';
    location.replace(location.pathname);
  }
}

function setFieldError(field, message) {
  field.setAttribute('aria-invalid', Boolean(message));
  document.getElementById(`${field.id}-error`).textContent = message;
}

function setUpSignatureForm(form) {
  const approvalBox = document.getElementById('approval-box');
  const nameInput = document.getElementById('signer-name');
  const canvas = document.getElementById('pad');
  const pad = createSignaturePad(canvas, () => setFieldError(canvas, ''));

  document.getElementById('clear-pad').addEventListener('click', pad.clearDrawing);
  form.addEventListener('input', (event) => setFieldError(event.target, ''));
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    setFieldError(approvalBox, approvalBox.checked ? '' : 'Cochez cette case pour accepter le devis.');
    setFieldError(nameInput, nameInput.value.trim() ? '' : 'Indiquez votre prénom et votre nom.');
    setFieldError(canvas, pad.hasInk() ? '' : 'Dessinez votre signature dans le cadre.');
    const invalidField = form.querySelector('[aria-invalid=true]');
    if (invalidField) {
      invalidField.focus();
    } else {
      submitForm(form, { signerName: nameInput.value, imageBase64: canvas.toDataURL('image/png') });
    }
  });
}

function setUpDialog(dialog) {
  const form = dialog.querySelector('form');
  document.getElementById('open-dialog').addEventListener('click', () => dialog.showModal());
  document.getElementById('close-dialog').addEventListener('click', () => dialog.close());
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    submitForm(form, Object.fromEntries(new FormData(form)));
  });
}

const signatureForm = document.getElementById('signature-form');
if (signatureForm) {
  setUpSignatureForm(signatureForm);
  // Link previews and mail scanners run no script, so they do not count as a view.
  navigator.sendBeacon(signatureForm.dataset.viewUrl);
}

const dialog = document.querySelector('dialog');
if (dialog) setUpDialog(dialog);
