import { EventEmitter } from "node:events";

import { setApiUrl } from "@/lib/api/client";

import { HttpError } from "../server/http-error";
import type { EventListener, TestServer } from "../server/test-server";

export const API_URL = "http://takeboard.test";

let server: TestServer;
const sockets = new Set<TestSocket>();

/** Keeps its body as a value, as React Native's does. Node's streams stall under fake timers. */
class TestRequest {
  readonly method: string;
  readonly headers: Headers;
  readonly body: unknown;
  readonly signal: AbortSignal;

  constructor(
    readonly url: string,
    init: RequestInit,
  ) {
    this.method = init.method ?? "GET";
    this.headers = new Headers(init.headers);
    this.body = init.body;
    this.signal = init.signal ?? new AbortController().signal;
  }
}

function createResponse(status: number, body: unknown) {
  const isImage = ArrayBuffer.isView(body);
  const json = JSON.stringify(body) ?? "";
  return {
    status,
    ok: status < 300,
    headers: new Headers({ "Content-Type": isImage ? "image/jpeg" : "application/json" }),
    text: async () => json,
    arrayBuffer: async () => (body as Uint8Array).buffer,
  };
}

function parseBody(body: unknown): unknown {
  if (body instanceof FormData) return Object.fromEntries(body.entries());
  return typeof body === "string" ? JSON.parse(body) : undefined;
}

async function fetchFromServer({ url, method, headers, body }: TestRequest) {
  if (!server.isOnline) throw new TypeError("Network request failed");
  const { pathname, searchParams } = new URL(url);
  try {
    const result = await server.handleRequest({
      method,
      path: pathname.replace("/api/v1", ""),
      query: Object.fromEntries(searchParams),
      body: parseBody(body),
      token: headers.get("Authorization")?.replace("Bearer ", ""),
      idempotencyKey: headers.get("Idempotency-Key") ?? undefined,
    });
    return createResponse(result === undefined ? 204 : 200, result);
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return createResponse(error.status, {
      errors: [{ code: error.code, detail: error.message, attr: null }],
    });
  }
}

class TestSocket extends EventEmitter {
  connected = false;
  active = true;

  constructor(private readonly token: string) {
    super();
    this.connect();
  }

  connect(): this {
    sockets.add(this);
    void Promise.resolve().then(() => this.followServer());
    return this;
  }

  disconnect(): this {
    sockets.delete(this);
    this.connected = false;
    server.eventListeners.delete(this.forwardEvent);
    return this;
  }

  followServer(): void {
    if (!sockets.has(this) || (this.connected && server.isOnline)) return;
    this.connected = server.isOnline;
    server.eventListeners.add(this.forwardEvent);
    this.emit(this.connected ? "connect" : "disconnect");
  }

  private readonly forwardEvent: EventListener = (name, payload, userId) => {
    if (this.connected && userId === this.token)
      this.emit(name, JSON.parse(JSON.stringify(payload)));
  };
}

/** Stands in for socket.io-client's `io`. */
export function io(_url: string, { auth }: { auth: { token: string } }): TestSocket {
  return new TestSocket(auth.token);
}

/** Routes `fetch` and sockets to `nextServer`. */
export function connectNetwork(nextServer: TestServer): void {
  server = nextServer;
  Object.assign(globalThis, { fetch: fetchFromServer, Request: TestRequest });
  setApiUrl(API_URL);
}

export function setNetworkOnline(isOnline: boolean): void {
  server.isOnline = isOnline;
  for (const socket of sockets) socket.followServer();
}
