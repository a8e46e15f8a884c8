import { expect, test } from '@playwright/test';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { MEMBER_STOPS } from './tour/member-sections';
import { NEWCOMER_STOPS } from './tour/newcomer-stops';

const ROUTE_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/src/app');

/** Converts `(account)/following/index.tsx` to `/following`. */
function convertToRoute(filePath: string): string {
  const segments = filePath.replace(/\.tsx$/, '').split(path.sep);
  return `/${segments.filter((segment) => !/^(\(.*\)|index)$/.test(segment)).join('/')}`;
}

test('the tour visits every route file', async () => {
  const filePaths = await readdir(ROUTE_DIRECTORY, { recursive: true });
  const expectedRoutes = filePaths
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map(convertToRoute);

  const visitedRoutes = [...NEWCOMER_STOPS, ...MEMBER_STOPS].map(({ route }) => route);

  expect(new Set(visitedRoutes)).toEqual(new Set(expectedRoutes));
});
