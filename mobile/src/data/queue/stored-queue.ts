// Keeps the queue's store and the device's copy in step. Each edit is a row of its own, so the tabs of a browser never
// write over each other, and each tab tells the others what it changed.
import { deviceStorage } from '@/lib/device/storage';
import type { Rows } from '@/lib/device/storage-api';
import { tabs } from '@/lib/device/tabs';
import { locateFile, releaseFile } from './held-files';
import type { QueuedEdit } from './queued-edit';
import { EMPTY_QUEUE, queuedEdit, useQueue } from './store';
import { upgradeQueue } from './upgrade';

/** An edit as it now is, or without `edit`, word that it has left the queue. */
interface Change {
  id: string;
  edit?: QueuedEdit;
}

const byAge = (one: QueuedEdit, other: QueuedEdit): number => one.queuedAt - other.queuedAt;

function show({ id, edit }: Change): void {
  useQueue.setState(({ edits }) => ({
    edits: [...edits.filter((each) => each.id !== id), ...(edit ? [edit] : [])].sort(byAge),
  }));
}

function noteStored(id: string, isStored: boolean): void {
  const others = useQueue.getState().unstored.filter((each) => each !== id);
  const unstored = isStored || !queuedEdit(id) ? others : [...others, id];
  if (unstored.length !== useQueue.getState().unstored.length) useQueue.setState({ unstored });
}

export class StoredQueue {
  private readonly rows: Rows<QueuedEdit>;
  private readonly otherTabs;
  /** Writes and other tabs' changes are handled one after another. */
  private work: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(private readonly account: string) {
    this.rows = deviceStorage(`${account}/queue/`);
    this.otherTabs = tabs.connect<Change>(`${account}/queue`, (change) => void this.inTurn(() => this.adopt(change)));
  }

  open(): Promise<void> {
    return this.inTurn(async () => {
      await upgradeQueue(this.account, this.rows);
      for (const [id, edit] of await this.rows.readAll()) await this.adopt({ id, edit });
    });
  }

  close(): void {
    this.isClosed = true;
    this.otherTabs.close();
    useQueue.setState(EMPTY_QUEUE);
  }

  /** Shows the edit at once. If the device cannot store it, it is still sent, and is listed as `unstored`. */
  put(edit: QueuedEdit): Promise<void> {
    return this.change({ id: edit.id, edit }, () => this.rows.write([[edit.id, edit]]));
  }

  remove(id: string): Promise<void> {
    return this.change({ id }, () => this.rows.remove([id]));
  }

  /** Waits until an edit is stored, then catches up with whatever another tab has done with it. */
  reload(id: string): Promise<void> {
    const before = queuedEdit(id);
    return this.inTurn(async () => {
      if (useQueue.getState().unstored.includes(id)) return;
      const edit = await this.rows.read(id);
      // A change that this tab made meanwhile is newer than the row.
      if (queuedEdit(id) === before) await this.adopt({ id, edit });
    });
  }

  private change(change: Change, write: () => Promise<void>): Promise<void> {
    const { file } = queuedEdit(change.id) ?? {};
    const written = this.inTurn(async () => {
      await write().then(
        () => noteStored(change.id, true),
        () => noteStored(change.id, false),
      );
      if (!this.isClosed && !useQueue.getState().unstored.includes(change.id)) this.otherTabs.post(change);
      if (file && !change.edit?.file) await releaseFile(this.account, file);
    });
    // Showing it starts its sending, which must find the write ahead of it.
    show(change);
    return written;
  }

  private async adopt({ id, edit }: Change): Promise<void> {
    const file = edit?.file && (queuedEdit(id)?.file ?? (await locateFile(this.account, edit.file)));
    if (!this.isClosed) show({ id, edit: edit && { ...edit, file } });
  }

  private inTurn(task: () => Promise<void>): Promise<void> {
    const done = this.work.then(task).catch((error: unknown) => console.warn('The stored queue failed.', error));
    this.work = done;
    return done;
  }
}
