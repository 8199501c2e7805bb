/** A browser runs nothing of ours once its tab is closed. */
export function defineBackgroundCheck(): void {}
