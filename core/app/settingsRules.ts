const LOWEST_PORT = 1024;
const HIGHEST_PORT = 65535;

/** Why the server cannot be set to this port, or null. */
export function portProblem(port: number): string | null {
  return Number.isInteger(port) && port >= LOWEST_PORT && port <= HIGHEST_PORT
    ? null
    : `Enter a port from ${LOWEST_PORT} to ${HIGHEST_PORT}`;
}
