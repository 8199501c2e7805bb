// What a phone holds outside the app. It outlives a restart of the app, and tests read and change it.

const blankPhone = () => ({
  keychain: new Map<string, string>(),
  readableWhileLocked: new Set<string>(),
  isLocked: false,
  storage: new Map<string, string>(),
  /** What the member says when the app asks. */
  allows: { photos: true, camera: true, location: true, notifications: true },
  /** What the app has asked for, in order. */
  prompts: [] as string[],
  network: { type: 'wifi', isConnected: true, isInternetReachable: true },
  serverIsReachable: true,
  /** Every address that the app has tried. */
  requests: [] as string[],
  position: { latitude: 51.5, longitude: -0.12 },
  /** The options of each request for the position. */
  locationReads: [] as object[],
  launchUrl: null as string | null,
  /** The system's picker: it gets the app's options, and resolves to assets. */
  picker: jest.fn(async (_options: object): Promise<object[]> => []),
  /** What Android kept while the app was closed. */
  pendingAssets: null as object[] | null,
  notifications: [] as { identifier: string; content: { body: string }; trigger: object | null }[],
  /** Android's notification channels, with their importance. */
  channels: new Map<string, number>(),
  allowsBackgroundWork: true,
  /** The background tasks that are registered, with their options. */
  tasks: new Map<string, object>(),
  sharedFiles: [] as string[],
  /** The tap on a notification that started the app. */
  launchTap: null as object | null,
});

export const phone = blankPhone();

export function erasePhone(): void {
  Object.assign(phone, blankPhone());
}
