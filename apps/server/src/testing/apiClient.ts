export interface Reply {
  status: number;
  headers: Headers;
  text: string;
  body: any;
}

// Taken now, because the phone tests replace the global one.
const nodeFetch = globalThis.fetch;

/** Calls a real server over HTTP. `send` returns any reply; the verbs return the body, and throw on a refusal. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  async send(method: string, path: string, body?: unknown, headers: Record<string, string> = {}): Promise<Reply> {
    const raw = body === undefined || body instanceof FormData || body instanceof Uint8Array;
    const response = await nodeFetch(this.url + path, {
      method,
      redirect: "manual",
      body: raw ? (body as RequestInit["body"]) : JSON.stringify(body),
      headers: {
        ...(!raw && { "content-type": "application/json" }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = text !== "" && response.headers.get("content-type")?.includes("json");
    return { status: response.status, headers: response.headers, text, body: isJson ? JSON.parse(text) : undefined };
  }

  get = <Body = any>(path: string) => this.expectOk<Body>("GET", path);
  post = <Body = any>(path: string, body?: unknown) => this.expectOk<Body>("POST", path, body);
  put = <Body = any>(path: string, body?: unknown) => this.expectOk<Body>("PUT", path, body);
  patch = <Body = any>(path: string, body?: unknown) => this.expectOk<Body>("PATCH", path, body);
  delete = <Body = any>(path: string) => this.expectOk<Body>("DELETE", path);

  private async expectOk<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const reply = await this.send(method, path, body);
    if (reply.status >= 300) throw new Error(`${method} ${path} answered ${reply.status}: ${reply.text}`);
    return reply.body;
  }
}
