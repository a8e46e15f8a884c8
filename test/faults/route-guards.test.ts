import { MAX_PHOTO_BYTES } from '@pcos/core';
import type { InjectOptions } from 'fastify';
import { uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { RELAXED_RATE_LIMITS } from '../../dev/server/rate-limits';
import { buildLinkSettings } from '../partner-factories';
import {
  createImage,
  getErrorCode,
  photographMeal,
  setUpTestDatabase,
  signInTestUser,
  startTestServer,
  waitForAnalysis,
} from '../server';
import { fillPathParameters, listRoutes } from '../server/open-api-routes';
import { addPartner, listLinks, signInOwner } from '../server/partners';

const testDatabase = setUpTestDatabase();

describe("another user's identifier", () => {
  /** Sends a valid request, as an unrelated Premium user, to every route with a path parameter. */
  async function requestOwnersResources() {
    const server = await startTestServer(testDatabase);
    const [owner, unrelatedUser] = [await signInOwner(server), await signInOwner(server)];
    const partner = await addPartner(server, owner);
    const meal = await photographMeal(owner);
    await waitForAnalysis(owner, meal.id);
    const readOwnerState = () => Promise.all([owner.pullRecords(), listLinks(owner)]);
    const initialState = await readOwnerState();
    const idsByCollection: Record<string, string> = {
      meals: meal.id,
      'partner-links': partner.link.id,
      follows: partner.followId,
    };
    const optionsByRoute: Record<string, InjectOptions> = {
      'put /v1/meals/{mealId}/photo': {
        headers: { 'content-type': 'image/jpeg' },
        body: await createImage(32, 32).jpeg().toBuffer(),
      },
      'post /v1/meals/{mealId}/regions': { body: { x: 0.5, y: 0.5 } },
      'put /v1/partner-links/{id}': { body: buildLinkSettings({ partnerName: 'Changed' }) },
    };

    const statusCodesByRoute: Record<string, number> = {};
    for (const { method, path } of await listRoutes(server)) {
      if (!path.includes('{')) continue;
      const route = `${method} ${path}`;
      const url = fillPathParameters(path, idsByCollection[path.split('/')[2] ?? ''] ?? 'unknown');
      const response = await unrelatedUser.sendRequest({ method, url, ...optionsByRoute[route] });
      statusCodesByRoute[route] = response.statusCode;
    }
    return { statusCodesByRoute, initialState, finalState: await readOwnerState() };
  }

  it('is treated as unknown by every route', async () => {
    const { statusCodesByRoute } = await requestOwnersResources();

    // Deleting is idempotent, so an unknown identifier answers 204.
    expect(statusCodesByRoute).toEqual({
      'put /v1/meals/{mealId}/photo': 404,
      'get /v1/meals/{mealId}/photo': 404,
      'post /v1/meals/{mealId}/analysis': 404,
      'post /v1/meals/{mealId}/regions': 404,
      'put /v1/partner-links/{id}': 404,
      'delete /v1/partner-links/{id}': 204,
      'get /v1/follows/{id}/view': 410,
      'delete /v1/follows/{id}': 204,
    });
  });

  it("changes nothing of the owner's on any route", async () => {
    const { initialState, finalState } = await requestOwnersResources();

    expect(finalState).toEqual(initialState);
  });
});

it('refuses an oversized body on every route that takes one', async () => {
  const server = await startTestServer(testDatabase);
  const user = await signInTestUser(server);
  const routes = (await listRoutes(server)).filter((route) => route.hasBody);
  const headers = { 'content-type': 'application/json' };
  const body = Buffer.alloc(MAX_PHOTO_BYTES + 1);

  const responses = await Promise.all(
    routes.map(({ method, url }) => user.sendRequest({ method, url, headers, body })),
  );

  expect(uniq(responses.map(getErrorCode))).toEqual(['payload_too_large']);
});

it('refuses a flood from one IP address on every route', async () => {
  const rateLimits = { ...RELAXED_RATE_LIMITS, requestsPerIpPerMinute: 1 };
  const server = await startTestServer(testDatabase, { rateLimits });
  // This request uses up the limit.
  const routes = await listRoutes(server);

  const responses = await Promise.all(
    routes.map(({ method, url }) => server.app.inject({ method, url })),
  );

  expect(uniq(responses.map(getErrorCode))).toEqual(['rate_limited']);
});
