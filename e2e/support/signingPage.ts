import type { Page } from '@playwright/test';
import { type TestServer, unwrapData } from '@test/server/client';

/** Sends a consumer's quote by e-mail from a new account whose phone accepts notifications. */
export async function sendSampleQuote(server: TestServer) {
  const account = await server.createAccount({ name: 'Atelier Rousseau', trade: 'tiler' });
  const { api, subject } = account;
  const pushToken = `ExponentPushToken[${subject}]`;
  const clientEmail = `${subject}@example.com`;
  await unwrapData(api.POST('/push-tokens', { body: { token: pushToken } }));
  await unwrapData(
    api.PATCH('/company', {
      body: {
        legalForm: 'SARL',
        siret: '12345678200010',
        vatNumber: 'FR11123456782',
        address: '12 rue des Artisans, 44000 Nantes',
        phone: '06 39 98 00 01',
        email: 'atelier@example.com',
      },
    }),
  );
  const client = await unwrapData(
    api.POST('/clients', {
      body: { name: 'Claire Lefèvre', email: clientEmail, address: '8 rue des Tanneurs, 44000 Nantes' },
    }),
  );
  const draft = await unwrapData(
    api.POST('/quotes', {
      body: {
        clientId: client.id,
        title: 'Carrelage de la salle de bains',
        depositPercent: '30',
        lines: [
          { label: 'Pose de carrelage', qty: '12', unit: 'm²', unitPriceHT: 4500, vatRate: 10 },
          { label: 'Grès cérame 60 × 60, colle et joints', qty: '1', unit: 'forfait', unitPriceHT: 39000, vatRate: 10 },
          { label: 'Dépose de l’ancien sol', qty: '3', unit: 'h', unitPriceHT: 5500, vatRate: 10 },
        ],
      },
    }),
  );
  const params = { path: { id: draft.id } };
  const { signUrl } = await unwrapData(
    api.POST('/quotes/{id}/send', { params, body: { channel: 'email', revision: draft.revision } }),
  );

  async function listMessagesTo(address: string) {
    return (await server.listMessages()).filter(({ recipient }) => recipient === address);
  }

  return {
    signUrl: String(signUrl),
    getQuote: () => unwrapData(api.GET('/quotes/{id}', { params })),
    createVersion: () => unwrapData(api.POST('/quotes/{id}/versions', { params })),
    listNotifications: () => listMessagesTo(pushToken),
    listEmails: () => listMessagesTo(clientEmail),
  };
}

export async function fillApprovalFields(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'Bon pour accord' }).check();
  await page.getByRole('textbox', { name: 'Prénom et nom' }).fill('Claire Lefèvre');
}

async function hoverPad(page: Page): Promise<{ x: number; y: number }> {
  const pad = page.getByRole('img', { name: 'Zone de signature' });
  await pad.hover({ position: { x: 70, y: 90 } });
  return pad.evaluate((canvas) => canvas.getBoundingClientRect());
}

/** Playwright's touchscreen only taps, so the stroke goes through the DevTools protocol. */
export async function drawWithFinger(page: Page): Promise<void> {
  const { x, y } = await hoverPad(page);
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step < 10; step += 1) {
    const touchPoints = [{ x: x + 30 + step * 28, y: y + 80 + 40 * Math.sin(step) }];
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function fillSignatureForm(page: Page): Promise<void> {
  await fillApprovalFields(page);
  const { x, y } = await hoverPad(page);
  await page.mouse.down();
  for (let angle = 0.5; angle < 20; angle += 0.5) {
    await page.mouse.move(x + 45 + angle * 10 + 25 * Math.cos(angle), y + 90 - (50 - 2 * angle) * Math.sin(angle));
  }
  await page.mouse.up();
}

export async function submitSignature(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Signer · 1 204,50 € TTC' }).click();
}
