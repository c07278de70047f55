/**
 * Keeps the app's links from the router, which would drop them while signed out and follow them
 * behind the lock. `usePendingLink` opens them.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.startsWith('cocuyo:')) return path;
  return initial ? '/' : null;
}
