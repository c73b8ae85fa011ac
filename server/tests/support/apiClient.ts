export interface ApiResponse<Body = unknown> {
  status: number;
  headers: Headers;
  /** Parsed if the response is JSON, and otherwise its text. */
  body: Body;
}

/** Sends JSON requests over HTTP, with the same headers on each. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly headers: Record<string, string> = {},
  ) {}

  withHeaders(headers: Record<string, string>): ApiClient {
    return new ApiClient(this.baseUrl, { ...this.headers, ...headers });
  }

  async sendText<Body>(method: string, path: string, text?: string): Promise<ApiResponse<Body>> {
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...this.headers },
      body: text,
      redirect: 'manual',
    });
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    const body: unknown = isJson ? await response.json() : await response.text();
    return { status: response.status, headers: response.headers, body: body as Body };
  }

  send<Body>(method: string, path: string, body?: unknown): Promise<ApiResponse<Body>> {
    return this.sendText(method, path, JSON.stringify(body));
  }

  get<Body>(path: string): Promise<ApiResponse<Body>> {
    return this.send('GET', path);
  }

  post<Body>(path: string, body?: unknown): Promise<ApiResponse<Body>> {
    return this.send('POST', path, body);
  }

  put<Body>(path: string, body: unknown): Promise<ApiResponse<Body>> {
    return this.send('PUT', path, body);
  }

  patch<Body>(path: string, body: unknown): Promise<ApiResponse<Body>> {
    return this.send('PATCH', path, body);
  }

  delete<Body>(path: string): Promise<ApiResponse<Body>> {
    return this.send('DELETE', path);
  }
}
