import type { paths } from '@/api/schema';

import type { FakeAccount } from './account';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type Content<Message> = Message extends { content: infer ByMediaType } ? ByMediaType[keyof ByMediaType] : void;

type SuccessBody<Responses> = Responses[keyof Responses & (200 | 201 | 204)] extends infer Success
  ? Success extends { content: { 'application/json': infer Body } }
    ? Body
    : Success extends { content: object }
      ? Response | Promise<Response>
      : void
  : never;

type Handler<Operation> = Operation extends {
  parameters: { path?: infer PathParameters; query?: infer Query };
  requestBody?: infer RequestBody;
  responses: infer Responses;
}
  ? (request: {
      account: FakeAccount;
      path: PathParameters;
      query: { [Name in keyof Query]?: string };
      body: Content<RequestBody>;
    }) => SuccessBody<Responses>
  : never;

/** Handlers by path and method, typed by the generated schema. A route that serves a file returns a `Response`. */
export type Routes = { [Path in keyof paths]?: { [Name in Method]?: Handler<paths[Path][Name]> } };
