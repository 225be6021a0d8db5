/** Only Android shows the sheet from the app's own bundle. */
export function registerOverlay(): void {}
