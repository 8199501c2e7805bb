import type { Locator, Page, WebSocketRoute } from '@playwright/test';
import { expect } from '@playwright/test';

export const tab = (page: Page, name: string): Locator => page.getByRole('tab', { name: new RegExp(`^${name}`) });

export const link = (within: Page | Locator, name: string | RegExp): Locator => within.getByRole('link', { name });

export const cards = (page: Page): Locator => page.getByRole('article');

export const banner = (page: Page): Locator => page.getByRole('alert').getByRole('link');

export const LOST = { lat: -41.3, lng: 174.8, lastSeenAt: '2024-05-01T10:00:00Z', description: 'Shy' };

/** Reloads with the page's socket passing through the test, which can count its events and cut it. */
export async function tapSocket(page: Page) {
  const line = { heard: [] as string[], cut: false, socket: undefined as WebSocketRoute | undefined };
  await page.routeWebSocket('**/ws', (socket) => {
    if (line.cut) return socket.close();
    line.socket = socket;
    socket.connectToServer().onMessage((message) => {
      const { type } = JSON.parse(String(message));
      if (type !== 'heartbeat' && type !== 'changed') line.heard.push(type);
      socket.send(message);
    });
  });
  await page.reload();
  await expect.poll(() => line.heard).toEqual(['ready']);
  return line;
}
