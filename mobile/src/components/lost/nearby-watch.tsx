import { useLastLocation } from '@/hooks/last-location';
import { SHOWS_LOST } from '@/hooks/lost';
import { refetchReads } from '@/lib/queries/cache';
import { useSocketEvent } from '@/lib/socket';

/** On every screen, keeps the member's last location saved, and lost pets and link requests live. */
export function NearbyWatch(): null {
  useLastLocation();
  useSocketEvent('ready', () => refetchReads(...SHOWS_LOST, 'listSightings', 'listLinkRequests'));
  useSocketEvent('lost.created', () => refetchReads(...SHOWS_LOST));
  useSocketEvent('lost.closed', () => refetchReads(...SHOWS_LOST));
  useSocketEvent('sighting.created', () => refetchReads('listSightings'));
  useSocketEvent(
    'notification.created',
    ({ data }) => data.kind === 'link_request' && refetchReads('listLinkRequests'),
  );
  return null;
}
