import type { Catalogue } from '@pcos/core';
import { CACHED_CONTENT } from '@pcos/mobile/src/features/library/content-cache';
import { writeLocalValue } from '@pcos/mobile/src/storage/local-values';
import { renderApp, type AppOptions, type RenderedApp } from './render-app';

/** Launches the app with all of `catalogue` already cached. */
export function renderAppWithContent(
  catalogue: Catalogue,
  options: Omit<AppOptions, 'prepareDatabase'>,
): Promise<RenderedApp> {
  return renderApp({
    ...options,
    prepareDatabase: (database) =>
      database.write((transaction) =>
        writeLocalValue(transaction, CACHED_CONTENT, { version: 'cached', catalogue }),
      ),
  });
}
