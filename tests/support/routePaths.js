import fs from 'node:fs';

export const PUBLIC_PATHS = ['/auth/activate', '/auth/sign-in'];

/** 'tours/[tourId]/index.js' becomes '/tours/tourId'. */
function convertToRoutePath(fileName) {
  const segments = fileName.replace(/\.js$|[[\]]/g, '').split('/');
  return `/${segments.filter((segment) => segment !== 'index' && !segment.startsWith('(')).join('/')}`;
}

/** Returns the path of each route file in app/ that requires a session. */
export function listProtectedPaths() {
  return fs
    .readdirSync('app', { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !/_layout|\+not-found/.test(fileName))
    .map(convertToRoutePath)
    .filter((path) => !PUBLIC_PATHS.includes(path));
}
