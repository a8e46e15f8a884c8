import { noop } from 'es-toolkit';

/** Pauses code under test at a known point, so that a test decides the order of events. */
export interface Barrier {
  /** Called by the code to pause. Resolves on `release`. */
  waitForRelease: () => Promise<void>;
  /** Resolves when `waitForRelease` has been called. */
  waitForArrival: () => Promise<void>;
  release: () => void;
}

function createDeferred(): { promise: Promise<void>; resolve: () => void } {
  let resolve = noop;
  const promise = new Promise<void>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

export function createBarrier(): Barrier {
  const arrival = createDeferred();
  const release = createDeferred();
  return {
    waitForRelease: () => {
      arrival.resolve();
      return release.promise;
    },
    waitForArrival: () => arrival.promise,
    release: release.resolve,
  };
}
