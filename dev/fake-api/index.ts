import type { ApiRequest } from '@/api/client';
import type { Schemas } from '@/api/types';

import { createFakeAccount, type FakeAccount } from './account';
import { companyRoutes } from './company';
import { createClosedSocket, dictationRoutes } from './dictations';
import { invoiceRoutes } from './invoices';
import { quoteRoutes } from './quotes';
import { recordRoutes } from './records';
import { HttpError } from './httpError';
import type { Routes } from './routes';
import { seedProAccount } from './seed';

type UntypedHandler = (request: { account: FakeAccount; path: unknown; query: unknown; body: unknown }) => unknown;

function createJsonResponse(json: string | undefined, status = 200): Response {
  return json === undefined
    ? new Response(null, { status: 204 })
    : new Response(json, { status, headers: { 'Content-Type': 'application/json' } });
}

async function readBody(request: ApiRequest): Promise<unknown> {
  if (request.headers.get('Content-Type') === 'application/json') {
    return request.json();
  }
  // React Native's `Request.formData()` throws on a multipart body, so the fields are read before serialization.
  return Object.fromEntries(Object.entries(request.formFields ?? {}).filter(([, value]) => value !== undefined));
}

function exportAccount({ clients, quotes }: FakeAccount): Schemas['ExportRead'] {
  const documents = [...quotes.values()].flatMap(({ id, number, issueDate }) =>
    issueDate
      ? [{ path: `/quotes/${id}/pdf`, fileName: `Devis/${number}.pdf`, year: parseInt(issueDate, 10), byteCount: 600 }]
      : [],
  );
  return { csvFiles: [{ fileName: 'demonstration.csv', content: `\uFEFFClients\r\n${clients.size}\r\n` }], documents };
}

/** An in-memory API for `npm run dev:fake` and screen tests. It validates no input: the real server's tests do. */
export function createFakeApi() {
  const accountsByIdentityToken = new Map<string, FakeAccount>();

  const routes: Routes = {
    ...companyRoutes,
    ...recordRoutes,
    ...dictationRoutes,
    ...quoteRoutes,
    ...invoiceRoutes,
    '/auth/session': { delete: () => undefined },
    '/push-tokens': { post: () => undefined },
    '/export': { get: ({ account }) => exportAccount(account) },
    '/account': { delete: ({ account }) => void Object.assign(account, createFakeAccount()) },
  };

  function signIn(identityToken: string): FakeAccount {
    const account = accountsByIdentityToken.get(identityToken) ?? createFakeAccount();
    accountsByIdentityToken.set(identityToken, account);
    if (identityToken === 'dev:pro' && !account.company) {
      seedProAccount(account);
    }
    return account;
  }

  function authenticateRequest({ headers }: Request): FakeAccount {
    const accounts = [...accountsByIdentityToken.values()];
    const account = accounts.find(({ sessionToken }) => headers.get('Authorization') === `Bearer ${sessionToken}`);
    if (!account) {
      throw new HttpError(401, 'invalid_session');
    }
    return account;
  }

  function matchRoute(method: string, pathname: string) {
    for (const [template, handlers] of Object.entries(routes)) {
      const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
      const handler = (handlers as Record<string, UntypedHandler>)[method.toLowerCase()];
      if (match && handler) {
        return { handler, path: match.groups };
      }
    }
    throw new HttpError(404, 'not_found');
  }

  async function handleRequest(request: Request): Promise<Response> {
    const { pathname, searchParams } = new URL(request.url);
    const body = await readBody(request);
    if (request.method === 'POST' && pathname === '/auth/session') {
      const { sessionToken } = signIn((body as Schemas['SessionCreate']).identityToken);
      return createJsonResponse(JSON.stringify({ sessionToken }));
    }
    const account = authenticateRequest(request);
    const idempotencyKey = request.headers.get('Idempotency-Key');
    if (idempotencyKey && account.responsesByIdempotencyKey.has(idempotencyKey)) {
      return createJsonResponse(account.responsesByIdempotencyKey.get(idempotencyKey));
    }
    const { handler, path } = matchRoute(request.method, pathname);
    const result = await handler({ account, path, query: Object.fromEntries(searchParams), body });
    if (result instanceof Response) {
      return result;
    }
    if (idempotencyKey) {
      account.responsesByIdempotencyKey.set(idempotencyKey, JSON.stringify(result));
    }
    return createJsonResponse(JSON.stringify(result));
  }

  return {
    signIn,
    createWebSocket: createClosedSocket,
    async fetch(input: string | Request, init?: RequestInit): Promise<Response> {
      try {
        return await handleRequest(typeof input === 'string' ? new Request(input, init) : input);
      } catch (error) {
        if (error instanceof HttpError) {
          return createJsonResponse(JSON.stringify({ code: error.code, detail: error.message }), error.status);
        }
        throw error;
      }
    },
  };
}
