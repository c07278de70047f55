import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTE_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/app');

/** Returns `/tickets/[ticketId]` for the file `(authenticated)/tickets/[ticketId].tsx`. */
function listRoutes(): string[] {
  return readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map((filePath) => path.parse(filePath))
    .filter(({ name, ext }) => ext === '.tsx' && !/^[_+]/.test(name))
    .map(({ dir, name }) => [...dir.split(path.sep), name])
    .map((segments) =>
      segments.filter((segment) => segment !== 'index' && !segment.startsWith('(')),
    )
    .map((segments) => path.posix.join('/', ...segments));
}

/** Returns the routes of the app that none of `capturedPaths` opens. */
export function findUncapturedRoutes(capturedPaths: string[]): string[] {
  const routes = listRoutes();
  // A static route takes precedence, so `/pay/scan` does not count as `/pay/[venueId]`.
  const dynamicPaths = capturedPaths.filter((capturedPath) => !routes.includes(capturedPath));

  return routes.filter((route) => {
    const pattern = new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`);
    return (
      !capturedPaths.includes(route) &&
      !dynamicPaths.some((dynamicPath) => pattern.test(dynamicPath))
    );
  });
}
