import type { ZodType } from 'zod';
import { ServiceError } from '../../services/ServiceError';

export interface HttpServiceConfig {
  /** Empty or absent when the release names no server for the service. */
  baseUrl?: string;
  apiKey?: string;
  userAgent: string;
}

/** An array repeats its parameter. An undefined value omits it. */
export type HttpParameters = Record<
  string,
  string | number | readonly string[] | undefined
>;

export interface JsonRequest<Body> {
  /** Appended to `baseUrl`. Starts with a slash. */
  path: string;
  query?: HttpParameters;
  /** Sent form-encoded, as a POST. Without it the request is a GET. */
  form?: HttpParameters;
  /** The query parameter that carries `apiKey`. Without it the key is a bearer token. */
  apiKeyParameter?: string;
  schema: ZodType<Body>;
  signal: AbortSignal;
}

/** encodeURIComponent throws on half of a surrogate pair, which cut-off text can hold. */
const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

function encodeValue(value: string | number): string {
  return encodeURIComponent(
    String(value).replace(SURROGATE_PATTERN, match =>
      match.length === 2 ? match : '',
    ),
  );
}

function encodeParameters(parameters: HttpParameters): string {
  return Object.entries(parameters)
    .flatMap(([name, values = []]) =>
      [values].flat().map(value => `${name}=${encodeValue(value)}`),
    )
    .join('&');
}

async function fetchText(
  { baseUrl = '', apiKey, userAgent }: HttpServiceConfig,
  { path, query, form, apiKeyParameter, signal }: JsonRequest<unknown>,
) {
  // The header, because React Native turns fetch's `cache` option into a query parameter.
  const headers: Record<string, string> = {
    Accept: 'application/json',
    'Cache-Control': 'no-cache, no-store',
    'User-Agent': userAgent,
  };
  const parameters = { ...query };
  if (apiKey && apiKeyParameter) {
    parameters[apiKeyParameter] = apiKey;
  } else if (apiKey) {
    headers.Authorization = `Bearer ${apiKey}`;
  }
  if (form) {
    headers['Content-Type'] = 'application/x-www-form-urlencoded';
  }
  const queryString = encodeParameters(parameters);
  const url = baseUrl.trim().replace(/\/+$/, '') + path;
  const response = await fetch(queryString ? `${url}?${queryString}` : url, {
    method: form ? 'POST' : 'GET',
    headers,
    body: form && encodeParameters(form),
    signal,
  });
  return { response, text: await response.text() };
}

/**
 * Resolves with the response body once it passes `request.schema`, and rejects
 * only with a ServiceError. The caller's `signal` supplies the timeout.
 */
export async function requestJson<Body>(
  config: HttpServiceConfig,
  request: JsonRequest<Body>,
): Promise<Body> {
  const { path, schema, signal } = request;
  if (!config.baseUrl?.trim()) {
    throw new ServiceError('notConfigured', `baseUrl for ${path} is empty`);
  }
  const { response, text } = await fetchText(config, request).catch(error => {
    const kind = signal.aborted ? 'cancelled' : 'offline';
    throw new ServiceError(kind, `Request to ${path} failed: ${error}`);
  });
  if (!response.ok) {
    throw new ServiceError(
      'refused',
      `${path} returned HTTP ${response.status}`,
    );
  }
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new ServiceError('malformed', `Invalid body from ${path}: ${error}`);
  }
}
