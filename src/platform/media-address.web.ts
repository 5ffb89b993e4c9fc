/** The server that hosts the web app is its media backend too. */
export const mediaAddress = (): string | undefined => location.origin;
