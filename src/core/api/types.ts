import type { components, paths } from './schema.generated';

/** A named schema of the OpenAPI file, such as `Schema<'ReceiptRead'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that declare `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = NonNullable<
  paths[Path][Method]
>;

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : void;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

export type RequestBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { requestBody: infer Body }
    ? Body extends { content: { 'multipart/form-data': unknown } }
      ? FormData
      : JsonContent<Body>
    : undefined;

export type RequestParameters<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : never;

/** The query string of `GET Path`, such as `QueryParameters<'/receipts'>`. */
export type QueryParameters<Path extends ApiPath<'get'>> =
  RequestParameters<'get', Path> extends { query?: infer Query } ? NonNullable<Query> : never;

export type User = ResponseBody<'get', '/me'>;
export type Role = User['role'];
export type Store = ResponseBody<'get', '/store'>;
