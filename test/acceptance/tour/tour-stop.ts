import { expect, test, type Locator, type Page } from '@playwright/test';
import { getButton, getTab } from '../support/app-actions';
import type { Figure } from './tour-account';

export type TourAction = (page: Page) => Promise<unknown>;

/** One screen, sheet, dialog or tab. */
export interface TourStop {
  name: string;
  /** The route file's path without its groups: `/meal/[mealId]`. */
  route: string;
  /** Lead here from the previous stop of the section. */
  actions: TourAction[];
  /** Is visible once the stop has loaded its data, whichever figures are hidden. */
  readyText: string | RegExp;
  /** Also awaited, on a screen whose sections load separately. */
  sectionTexts?: (string | RegExp)[];
  /** The stop does not exist while this figure is hidden, so only such stops may follow it. */
  requiredFigure?: Figure;
}

export const NOT_FOUND_ROUTE = '/+not-found';

export function openUrl(url: string): TourAction {
  return (page) => page.goto(url);
}

/** Presses the first button that has this name. */
export function pressButton(name: string | RegExp): TourAction {
  return (page) => getButton(page, name).first().click();
}

export function selectTab(name: string): TourAction {
  return (page) => getTab(page, name).click();
}

export function selectRadio(name: string | RegExp): TourAction {
  return (page) => page.getByRole('radio', { name, exact: true }).click();
}

export function tickCheckbox(name: string | RegExp): TourAction {
  return (page) => page.getByRole('checkbox', { name, exact: true }).click();
}

export function fillField(label: string, text: string): TourAction {
  return (page) => page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

function matchesRoute({ pathname }: URL, route: string): boolean {
  if (route === NOT_FOUND_ROUTE) return true;
  return new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(pathname);
}

/** Opens each stop in turn, and calls `inspectStop` once it has loaded. */
export async function visitStops(
  page: Page,
  stops: TourStop[],
  inspectStop: (stop: TourStop) => Promise<void>,
): Promise<void> {
  for (const stop of stops) {
    await test.step(stop.name, async () => {
      for (const runAction of stop.actions) await runAction(page);
      await expect(page).toHaveURL((url) => matchesRoute(url, stop.route));
      for (const text of [stop.readyText, ...(stop.sectionTexts ?? [])]) {
        await expect(getVisibleText(page, text)).toBeVisible();
      }
      await inspectStop(stop);
    });
  }
}
