import type { AxiosRequestConfig } from 'axios';

import { httpClient } from './httpClient';
import type { ApiPath, HttpMethod, RequestBody, RequestParameters, ResponseBody } from './types';

type TransportOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'headers'>;

type RequestOptions<Method extends HttpMethod, Path extends ApiPath<Method>> = TransportOptions &
  RequestParameters<Method, Path> &
  (RequestBody<Method, Path> extends undefined ? unknown : { body: RequestBody<Method, Path> });

/** Makes the options argument optional when none of its properties is required. */
type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

interface UntypedOptions extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

function expandPath(template: string, values: UntypedOptions['path'] = {}): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(values[name])),
  );
}

function createRequester<Method extends HttpMethod>(method: Method) {
  return async <Path extends ApiPath<Method>>(
    template: Path,
    ...[options]: OptionsArgument<RequestOptions<Method, Path>>
  ): Promise<ResponseBody<Method, Path>> => {
    const { path, query, body, ...transportOptions } = (options ?? {}) as UntypedOptions;
    const response = await httpClient.request<ResponseBody<Method, Path>>({
      method,
      url: expandPath(template, path),
      params: query,
      data: body,
      ...transportOptions,
    });
    return response.data;
  };
}

/**
 * Sends a request whose path, parameters, body and result are typed by the OpenAPI file:
 * `api.post('/auth/login', { body })`. Rejects with `ApiError`.
 */
export const api = {
  get: createRequester('get'),
  post: createRequester('post'),
  put: createRequester('put'),
  patch: createRequester('patch'),
  delete: createRequester('delete'),
};
