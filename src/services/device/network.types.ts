import type { Unsubscribe } from './device.types';

export interface HttpRequest {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  text: string;
}

export interface FileTransfer {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface UploadRequest extends FileTransfer {
  /** Sent in this order, before the part named `file`. */
  fields: Record<string, string>;
  mime: string;
}

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** A request rejects when no answer arrives or its signal aborts. None times out by itself. */
export interface Network {
  send(request: HttpRequest): Promise<HttpResponse>;
  upload(request: UploadRequest): Promise<HttpResponse>;
  /** Keeps the file at `path` only when the whole of a 200 answer has arrived. */
  download(request: FileTransfer): Promise<Pick<HttpResponse, 'status'>>;
  openSocket(url: string, listener: SocketListener): Socket;
  /** Reports the state now and at each change, probing no host but this server. */
  watchConnectivity(
    serverAddress: string,
    listener: (isOnline: boolean) => void,
  ): Unsubscribe;
}
