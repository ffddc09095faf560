import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import type { DeviceAddress } from '@/domain/device';
import type { HttpService, MultipartFile } from '@/services/http';
import { DeviceRefusedError, DeviceUnreachableError, NotPlayerError, RequestCancelledError } from './errors';

export const REQUEST_TIMEOUT_MS = 5000;

export interface DeviceRequest<Data> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** Validates the `data` of a successful reply. */
  schema: z.ZodType<Data>;
  body?: object;
  file?: MultipartFile;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export type SendRequest = <Data>(request: DeviceRequest<Data>) => Promise<Data>;

interface TransportOptions {
  http: HttpService;
  address: DeviceAddress;
  getToken?: () => string | null;
  /** Aborts every request of this transport. */
  signal?: AbortSignal;
}

const envelopeSchema = z.object({ code: z.int(), message: z.string().optional(), data: z.unknown().optional() });

export function getApiUrl({ ip, port }: DeviceAddress, path: string): string {
  return `http://${ip}:${port}/api${path}`;
}

export function getAuthorizationHeaders(token: string | null | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function parseReply<Data>(requestLabel: string, reply: unknown, schema: z.ZodType<Data>): Data {
  const envelope = envelopeSchema.safeParse(reply);
  if (!envelope.success) throw new NotPlayerError(`${requestLabel} returned a body without a reply envelope`);

  const { code, message = '', data } = envelope.data;
  if (code !== 0) throw new DeviceRefusedError(requestLabel, code, message);

  const result = schema.safeParse(data);
  if (!result.success) throw new NotPlayerError(`${requestLabel} returned invalid data: ${result.error.message}`);
  return result.data;
}

export function createHttpTransport({ http, address, getToken, signal }: TransportOptions): SendRequest {
  const instance = axios.create({
    adapter: 'fetch',
    // Null constructors make axios pass the URL and the body straight to expo/fetch.
    env: { fetch: http.fetch, Request: null, Response: null } as unknown as AxiosRequestConfig['env'],
    maxRedirects: 0,
    validateStatus: null,
  });

  return async (request) => {
    const { method, path, file, timeoutMs = REQUEST_TIMEOUT_MS } = request;
    const url = getApiUrl(address, path);
    const requestLabel = `${method} ${url}`;
    const hasBody = method === 'POST' || method === 'PUT';
    const jsonBody = hasBody ? (request.body ?? {}) : undefined;

    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const parentSignals = [signal, request.signal];
    if (parentSignals.some((parent) => parent?.aborted)) abort();
    parentSignals.forEach((parent) => parent?.addEventListener('abort', abort));

    let reply: unknown;
    try {
      const response = await instance.request<unknown>({
        method,
        url,
        headers: getAuthorizationHeaders(getToken?.()),
        data: file ? http.createMultipartBody(file) : jsonBody,
        timeout: timeoutMs,
        signal: controller.signal,
      });
      reply = response.data;
    } catch (cause) {
      if (!controller.signal.aborted) {
        throw new DeviceUnreachableError(`${requestLabel} received no reply (timeoutMs ${timeoutMs})`, { cause });
      }
    } finally {
      parentSignals.forEach((parent) => parent?.removeEventListener('abort', abort));
    }
    if (controller.signal.aborted) throw new RequestCancelledError(`${requestLabel} was cancelled`);
    return parseReply(requestLabel, reply, request.schema);
  };
}
