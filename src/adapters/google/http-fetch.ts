export interface HttpResponse {
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}

export interface HttpRequestInit {
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** The subset of the standard `fetch` that the Calendar API client uses. */
export type HttpFetch = (url: string, init: HttpRequestInit) => Promise<HttpResponse>;
