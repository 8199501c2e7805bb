/** Puts the count before the tab's title, and on the icon of an installed app where the browser can. */
export function showUnreadInTitle(count: string | undefined): void {
  const title = document.title.replace(/^\(\d+\+?\) /, '');
  document.title = count ? `(${count}) ${title}` : title;
  // iOS refuses without a permission that this app never asks a browser for.
  navigator.setAppBadge?.(parseInt(count ?? '0')).catch(() => undefined);
}
