import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

class NativeResponse extends globalThis.expo.SharedObject {
  get status() {
    return this.incoming.statusCode;
  }

  get _rawHeaders() {
    return Object.entries(this.incoming.headers);
  }

  async arrayBuffer() {
    return new Uint8Array(this.received).buffer;
  }

  async text() {
    return this.received.toString();
  }
}

class NativeRequest {
  constructor(private readonly response: NativeResponse) {}

  async start(url, { method, headers }, body) {
    fetchModule.requested.push(url);
    this.outgoing = request(url, { method, headers: Object.fromEntries(headers), agent: false });
    const [incoming] = await once(this.outgoing.end(body), 'response');
    Object.assign(this.response, { incoming, received: await buffer(incoming) });
  }

  cancel() {
    this.outgoing?.destroy();
  }
}

/** The native half of expo/fetch, on Node's sockets. */
export const fetchModule = { NativeRequest, NativeResponse, requested: [] as string[] };
