import axios from 'axios';
import { AppError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;

/** The codes for replies that a proxy wrote, which have no error body. */
const CODES_BY_STATUS = { 413: 'limit_exceeded', 429: 'rate_limited' };

function readErrorBody({ data, headers }) {
  const isBinary = data?.byteLength !== undefined;
  if (!isBinary) return data?.error;
  const isJson = String(headers['content-type']).startsWith('application/json');
  return isJson ? JSON.parse(new TextDecoder().decode(data)).error : undefined;
}

function convertError({ code, message, response }) {
  if (!response) return new AppError(code === 'ETIMEDOUT' ? 'timeout' : 'offline', message);
  const { status, headers } = response;
  const body = readErrorBody(response);
  return new AppError(
    body?.code ?? CODES_BY_STATUS[status] ?? 'unavailable',
    body?.message ?? message,
    {
      status,
      field: body?.field,
      conflictingId: body?.conflictingId,
      retryAfterSeconds: Number(headers['retry-after']) || undefined,
    },
  );
}

/**
 * Creates an axios client whose calls resolve to the reply's body (the whole reply with
 * `returnsReply`) or reject with an `AppError`.
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {import('axios').AxiosAdapter} [options.httpAdapter]
 * @param {AbortSignal} [options.signal] Aborts every request of the client.
 * @param {() => string | undefined} options.getToken
 * @param {(token: string) => void} [options.onUnauthenticated] Receives the token that got a 401.
 */
export function createClient({ serverUrl, httpAdapter, signal, getToken, onUnauthenticated }) {
  const client = axios.create({
    baseURL: serverUrl,
    adapter: httpAdapter,
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });

  return async function sendRequest({ returnsReply, ...config }) {
    const token = getToken();
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    try {
      const reply = await client.request({ ...config, headers });
      return returnsReply ? reply : reply.data;
    } catch (error) {
      if (!axios.isAxiosError(error)) throw error;
      const appError = convertError(error);
      if (token && appError.code === 'unauthenticated') onUnauthenticated?.(token);
      throw appError;
    }
  };
}

/** Sends a GET request for a file, and returns its bytes. */
export async function downloadFile(sendRequest, config) {
  return new Uint8Array(
    await sendRequest({ ...config, responseType: 'arraybuffer', timeout: FILE_TIMEOUT_MS }),
  );
}

/** Sends `bytes` as a request's body. */
export function uploadFile(sendRequest, { bytes, contentType, ...config }) {
  return sendRequest({
    ...config,
    // axios sends a view's whole buffer, so the bytes are copied into a buffer of their own.
    data: new Uint8Array(bytes).buffer,
    headers: { 'Content-Type': contentType },
    timeout: FILE_TIMEOUT_MS,
  });
}
