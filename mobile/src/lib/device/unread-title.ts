/** A phone app has no title. */
export function showUnreadInTitle(_count: string | undefined): void {}
