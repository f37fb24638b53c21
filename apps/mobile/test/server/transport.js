import { AxiosError } from 'axios';

/** Returns an axios adapter that hands each request to an in-memory server. */
export function createMemoryAdapter(server) {
  return async function sendRequest(config) {
    const {
      status,
      body,
      headers = {},
    } = await server.handleRequest({
      method: config.method.toUpperCase(),
      path: config.url,
      params: config.params,
      token: config.headers.Authorization?.replace('Bearer ', ''),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    });
    const isBinary = ArrayBuffer.isView(body);
    const response = {
      status,
      headers,
      config,
      data: isBinary ? body : (JSON.stringify(body) ?? ''),
    };
    if (config.validateStatus(status)) return response;
    throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}

/** Returns a WebSocket class whose sockets receive what `server.sendEvent` sends. */
export function createMemoryWebSocket(server) {
  return class MemoryWebSocket {
    close = server.subscribeToEvents((event) => this.onmessage?.({ data: JSON.stringify(event) }));
  };
}
