import type { Services } from '@/services';

type RequestHandler = (
  forwardRequest: () => Promise<Response>,
  signal?: AbortSignal | null,
) => Response | Promise<Response>;

/** Patterns match a request line such as `POST /clients`. */
export function createRequestInterceptor(sendRequest: Services['fetch']) {
  const requestLines: string[] = [];
  const stubs = new Set<{ pattern: RegExp; handleRequest: RequestHandler }>();

  /** Returns the function that removes the stub. */
  function stubRequests(pattern: RegExp, handleRequest: RequestHandler) {
    const stub = { pattern, handleRequest };
    stubs.add(stub);
    return () => void stubs.delete(stub);
  }

  return {
    stubRequests,
    stubNextRequest(pattern: RegExp, handleRequest: RequestHandler) {
      const removeStub = stubRequests(pattern, (forwardRequest, signal) => {
        removeStub();
        return handleRequest(forwardRequest, signal);
      });
    },
    listRequests: (pattern: RegExp) => requestLines.filter((line) => pattern.test(line)),
    async fetch(input: string | Request, init?: RequestInit) {
      const { method, url } = typeof input === 'string' ? new Request(input, init) : input;
      const requestLine = `${method} ${new URL(url).pathname}`;
      requestLines.push(requestLine);
      const forwardRequest = () => sendRequest(input, init);
      const stub = [...stubs].find(({ pattern }) => pattern.test(requestLine));
      return stub ? stub.handleRequest(forwardRequest, init?.signal) : forwardRequest();
    },
  };
}

/** A stub for a request that the server applies, but whose response never arrives. */
export async function loseResponse(forwardRequest: () => Promise<Response>): Promise<never> {
  await (await forwardRequest()).arrayBuffer();
  throw new Error('fetch failed: the response was lost');
}
