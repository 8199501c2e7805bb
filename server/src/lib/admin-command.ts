import type { Services } from './services';

/** One of the operator's commands. It runs inside the server when that holds the embedded database. */
export interface AdminCommand {
  name: string;
  summary: string;
  /** In order. A `<name>` is required and a `[name]` is not. A path arrives absolute. */
  arguments?: { usage: string; summary: string; isPath?: boolean }[];
  /** Returns the text to print. A `StartupError` or a `HttpError` is printed as one sentence. */
  run(services: Services, ...values: string[]): Promise<string>;
}
