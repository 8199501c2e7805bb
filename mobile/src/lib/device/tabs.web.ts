import type { tabs as phoneTabs } from './tabs';

export const tabs: typeof phoneTabs = {
  // Browsers offer locks only over HTTPS. Without them two tabs may both send an edit, which a replay makes harmless.
  withLock: async (name, work) => (navigator.locks ? await navigator.locks.request(name, work) : work()),
  connect(name, onMessage) {
    const channel = new BroadcastChannel(name);
    channel.onmessage = ({ data }) => onMessage(data);
    return { post: (message) => channel.postMessage(message), close: () => channel.close() };
  },
};
