export interface FileRequest {
  uri: string;
  /** A video's poster, which is sent before it. */
  posterUri?: string;
  url: string;
  method: 'POST' | 'PUT';
  headers: Record<string, string>;
  /** The text fields of the multipart form. */
  fields: Record<string, string>;
  signal?: AbortSignal;
  /** From 0 to 100. */
  onProgress?: (percent: number) => void;
}

export interface HeldFile {
  id: string;
  uri: string;
}

/** What uploads need of the device's files. */
export interface DeviceFiles {
  size(uri: string): Promise<number>;
  erasePicked(uri: string): void;
  /** Puts a picked file where the system will not clear it, and resolves to its new address. */
  hold(account: string, file: HeldFile): Promise<string>;
  /** Where a held file is now: an update of the app can move its folder. */
  locate(account: string, file: HeldFile): Promise<string>;
  release(account: string, file: HeldFile): Promise<void>;
  /** Erases an account's held files, what was picked or downloaded, and the pictures that were viewed. */
  forget(account: string): Promise<void>;
  send(request: FileRequest): Promise<{ status: number; body: string }>;
}
