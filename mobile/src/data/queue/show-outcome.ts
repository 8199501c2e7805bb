import { isToastShown, showToast } from '@pet-social/kit';
import type { Outcome } from './outcomes';

interface Messages {
  saved: string;
  /** By default, a general line. */
  waiting?: string;
  /** Offered beside the `saved` line. */
  action?: { label: string; onPress: () => void };
}

/** Says that something has happened only once it has. A refusal is left to the banner. */
export async function showOutcome(outcome: Outcome | Promise<Outcome>, messages: Messages): Promise<void> {
  const first = await outcome;
  const { saved, action, waiting = 'Not sent yet. It will go as soon as it can.' } = messages;
  const showSaved = (): void => showToast(saved, { action });
  if (first.state === 'saved') showSaved();
  if (first.state !== 'waiting') return;
  showToast(waiting, { tone: 'caution' });
  // After a lost reply the edit goes within a second, and "not sent" would stay up untrue.
  void first.whenSaved?.then(() => isToastShown(waiting) && showSaved());
}
