/** Bytes that arrive piece by piece. */
export interface ByteStream {
  /** Null when it is not known in advance. */
  readonly length: number | null;
  /** The next piece, or null after the last. One call at a time. */
  read(): Promise<Uint8Array | null>;
}

export interface RequestHead {
  method: string;
  /** As sent: still percent-encoded, one character for each byte. */
  target: string;
  /** By lower-case name; repeated fields are joined with commas. */
  headers: ReadonlyMap<string, string>;
}

export interface HttpRequest extends RequestHead {
  /** Rejects when the body is cut short. A client that waits for 100 Continue gets it on the first read. */
  body: ByteStream;
}

export interface ResponseStream extends ByteStream {
  /** Called once, however far the stream was read. */
  close?(): Promise<void>;
}

/** ASCII only. A list gives one line for each value. */
export type ResponseHeaders = Record<string, string | string[]>;

export interface HttpResponse {
  status: number;
  headers?: ResponseHeaders;
  body?: string | ResponseStream;
}

export type RequestHandler = (request: HttpRequest) => Promise<HttpResponse>;
