/// <reference lib="dom" />
import { expect, test, type Page } from '@playwright/test';
import { difference } from 'es-toolkit';
import { MEMBER_STOPS } from './tour/member-sections';
import { FIGURES, openTourAccount, type Figure } from './tour/tour-account';
import { visitStops, type TourStop } from './tour/tour-stop';

const TOUR_TIMEOUT_MS = 10 * 60_000;

const EXPECTED_STOPS_BY_FIGURE: Record<Figure, string[]> = {
  calories: ['Today', 'Review meal', 'Edit meal', 'Edit food', 'Recipe', 'Report preview'],
  mealScore: ['Today', 'Edit meal', 'History', 'Patterns', 'Library recipes', 'Recipe'],
  weight: ['Today', 'Log weight', 'Edit weight', 'History', 'Patterns', 'Path', 'Report preview'],
};

/** Returns every line of text, accessibility label and field value, scrolled into view or not. */
function readLines(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const attributeNames = ['aria-label', 'aria-valuetext', 'alt', 'title', 'placeholder'];
    const labels = [...document.body.querySelectorAll('*')]
      .filter((element) => element.checkVisibility())
      .flatMap((element) => attributeNames.flatMap((name) => element.getAttribute(name) ?? []));
    const values = [...document.querySelectorAll('input')].map((input) => input.value);
    return [...document.body.innerText.split('\n'), ...labels, ...values];
  });
}

async function readLinesByStop(page: Page, stops: TourStop[]): Promise<Map<string, string[]>> {
  const linesByStop = new Map<string, string[]>();
  await visitStops(page, stops, async ({ name }) => {
    linesByStop.set(name, await readLines(page));
  });
  return linesByStop;
}

function findFigure(linesByStop: Map<string, string[]>, figure: Figure) {
  return [...linesByStop].flatMap(([stopName, lines]) =>
    lines.filter((line) => FIGURES[figure].pattern.test(line)).map((line) => ({ stopName, line })),
  );
}

const FIGURE_NAMES: Figure[] = ['calories', 'mealScore', 'weight'];

test.describe.configure({ timeout: TOUR_TIMEOUT_MS });

test('with every switch off, the tour finds each figure', async ({ page }) => {
  await openTourAccount(page);

  const linesByStop = await readLinesByStop(page, MEMBER_STOPS);

  for (const figure of FIGURE_NAMES) {
    const stopNames = findFigure(linesByStop, figure).map(({ stopName }) => stopName);
    const missingStopNames = difference(EXPECTED_STOPS_BY_FIGURE[figure], stopNames);
    expect.soft(missingStopNames, `stops without ${figure}`).toEqual([]);
  }
});

for (const figure of FIGURE_NAMES) {
  const { setting } = FIGURES[figure];
  test(`with ${setting} on, no text or label holds that figure`, async ({ page }) => {
    await openTourAccount(page, { [setting]: true });
    const stops = MEMBER_STOPS.filter(({ requiredFigure }) => requiredFigure !== figure);

    const linesByStop = await readLinesByStop(page, stops);

    expect(findFigure(linesByStop, figure)).toEqual([]);
  });
}
