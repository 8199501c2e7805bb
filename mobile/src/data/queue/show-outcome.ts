import { showToast } from '@pet-social/kit';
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
  const { state } = await outcome;
  const { saved, action, waiting = 'Not sent yet. It will go as soon as it can.' } = messages;
  if (state === 'saved') showToast(saved, { action });
  if (state === 'waiting') showToast(waiting, { tone: 'caution' });
}
