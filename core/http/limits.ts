export const MAX_HEAD_BYTES = 64 * 1024;
export const MAX_CONNECTIONS = 128;
export const MAX_SILENCE_MS = 60_000;
