import { askToConfirm } from '@pet-social/kit';

export function askToBlock(handle: string): Promise<boolean> {
  return askToConfirm({
    title: `Block @${handle}?`,
    message:
      'You won’t see each other or each other’s pets, even when one is lost. Follows, vouches and family requests between you end. They aren’t notified.',
    confirmLabel: 'Block',
    destructive: true,
  });
}

export function askToUnblock(handle: string): Promise<boolean> {
  return askToConfirm({
    title: `Unblock @${handle}?`,
    message: 'You’ll see each other again. The follows and vouches that the block ended don’t come back.',
    confirmLabel: 'Unblock',
  });
}
