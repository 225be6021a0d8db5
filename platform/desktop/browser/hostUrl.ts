/** An address on the host that served this page, carrying the token that the page was opened with. */
export function hostUrl(route: string, query: Record<string, string> = {}): string {
  const token = new URLSearchParams(location.search).get('token') ?? '';
  return `${location.origin}${route}?${new URLSearchParams({ ...query, token })}`;
}
