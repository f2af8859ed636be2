import * as v from 'valibot';
import type { ApiClient, ApiRequest } from '../services/ApiClient';
import { ApiError } from './ApiError';
import type { paths } from './schema';

type JsonContent<Body> = { content: { 'application/json': Body } };

type ResponseBody<Operation> = Operation extends {
  responses:
    { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
}
  ? Body
  : unknown;

type EndpointOptions<Operation> = Omit<
  ApiRequest,
  'method' | 'path' | 'query'
> & {
  query?: Operation extends { parameters: { query?: infer Query } }
    ? Query & object
    : never;
  body?: Operation extends { requestBody: JsonContent<infer Body> }
    ? Body
    : never;
  responseSchema: v.GenericSchema<ResponseBody<Operation>>;
};

/** Sends a request whose path, query, body and response match the OpenAPI document. */
export async function callEndpoint<
  Path extends keyof paths,
  Method extends ApiRequest['method'],
>(
  api: ApiClient,
  method: Method,
  path: Path,
  { body, responseSchema, ...request }: EndpointOptions<paths[Path][Method]>,
): Promise<ResponseBody<paths[Path][Method]>> {
  const response = v.safeParse(
    responseSchema,
    await api.sendRequest({
      method,
      path,
      json: JSON.stringify(body),
      ...request,
    }),
  );
  if (!response.success) {
    throw new ApiError('invalid_response');
  }
  return response.output;
}
