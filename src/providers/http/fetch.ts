export interface FetchOptions {
  method: 'GET' | 'POST'
  headers: Record<string, string>
  body?: string
  credentials: 'omit'
  redirect: 'error'
  signal: AbortSignal
}

export interface BodyReader {
  read(): Promise<{ done: boolean; value?: Uint8Array }>
}

export interface FetchResponse {
  status: number
  headers: { get(name: string): string | null }
  body: { getReader(): BodyReader } | null
}

/** The subset of `fetch` that the adapters use. Both expo/fetch and Node's fetch satisfy it. */
export type Fetch = (url: string, options: FetchOptions) => Promise<FetchResponse>
