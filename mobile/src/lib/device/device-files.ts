export interface FileRequest {
  uri: string;
  url: string;
  method: 'POST' | 'PUT';
  headers: Record<string, string>;
  /** The text fields of the multipart form. */
  fields: Record<string, string>;
  signal?: AbortSignal;
  /** From 0 to 100. */
  onProgress?: (percent: number) => void;
}

/** What uploads need of the device's files. */
export interface DeviceFiles {
  /** Whether held files are still there after the app starts again. */
  outlastRestart: boolean;
  size(uri: string): Promise<number>;
  /** Puts a picked file where the system will not clear it, and resolves to its new address. */
  hold(account: string, id: string, uri: string): Promise<string>;
  /** Where a held file is now: an update of the app can move its folder. */
  locate(account: string, uri: string): string;
  release(uri: string): void;
  /** Erases an account's held files, what was picked, and the pictures that were viewed. */
  forget(account: string): Promise<void>;
  send(request: FileRequest): Promise<{ status: number; body: string }>;
}
