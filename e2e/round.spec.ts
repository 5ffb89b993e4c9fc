import { twoPlants } from './support/gardens';
import { seed } from './support/seed';
import { button, choose, expect, field, openTab, tap, test, text } from './support/test';

/** Counts, in the page, every tap that isn't on a digit of the keypad. */
async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener(
      'pointerdown',
      ({ target }) => target.closest('[aria-label=Keypad]') || window.taps++,
      true,
    );
  });
  return () => page.evaluate(() => window.taps);
}

test('twenty pasted plants are picked in 42 taps', { tag: '@taps' }, async ({ page }) => {
  await seed(page, (journal) => journal.season());
  await tap(page, 'Paste a list of varieties');
  await field(page, 'Varieties').fill('- Sungold x 14\n6 x Sweet 100');
  await tap(page, 'Add 20 plants');
  await expect(button(page, 'Log harvest for Sungold 1')).toBeVisible();
  const taps = await countTaps(page);
  await tap(page, 'Picking round');
  await tap(page, 'Whole garden, 20 plants');
  for (let plant = 1; plant <= 20; plant++) {
    await expect(text(page, `Plant ${plant} of 20`)).toBeVisible();
    for (const key of ['2', 'Next: weight', '3', '0', 'Save and next']) await tap(page, key);
  }
  await expect(field(page, 'Picked: 600 g')).toBeVisible();
  expect(await taps()).toBe(42);
  await tap(page, 'Share the day’s picking');
  await expect(page.getByRole('img', { name: /600 g · 40 fruit/ })).toBeVisible();
});

test(
  'one harvest takes 3 taps from the Garden, and a score 2 from the plant',
  { tag: '@taps' },
  async ({ page }) => {
    await seed(page, twoPlants);
    await expect(text(page, 'A2')).toBeVisible();
    const taps = await countTaps(page);
    await tap(page, 'Log harvest for A2');
    await expect(field(page, 'Fruit count')).toBeFocused();
    await page.keyboard.type('12');
    await field(page, 'Total weight in grams').click();
    await page.keyboard.type('140');
    await tap(page, 'Save harvest');
    expect(await taps()).toBe(3);
    await tap(page, 'A2, Sungold, 140 g');
    await tap(page, 'Score a tomato');
    await tap(page, '9 of 10');
    await expect(text(page, 'Flavour 9 of 10')).toBeVisible();
  },
);

test('a round works from the keyboard in pounds, asks about a slipped digit and survives a reload', async ({
  page,
}) => {
  await seed(page, twoPlants);
  await tap(page, 'Settings');
  await choose(page, 'lb/oz');
  await tap(page, 'Back');
  await button(page, 'Picking round').press('Enter');
  await button(page, /^Whole garden/).press('Enter');
  await expect(field(page, 'Fruit')).toBeFocused();
  await page.keyboard.type('1\n');
  await expect(field(page, 'Weight (oz)')).toBeFocused();
  await page.keyboard.type('1 lb 4\n');
  await expect(text(page, 'Heaviest of the season: Brandywine, 1 lb 4 oz')).toBeVisible();
  await expect(field(page, 'Fruit')).toBeFocused();
  await page.keyboard.type('2\n');
  await page.keyboard.type('300\n');
  await tap(page, 'Let me fix it');
  await page.reload();
  await expect(text(page, 'So far 1 lb 4 oz, 1 fruit')).toBeVisible();
  await expect(field(page, 'Weight (oz)')).toHaveValue('300');
  await field(page, 'Weight (oz)').fill('3');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Picked: 1 lb 7 oz')).toBeVisible();
  await tap(page, 'Done');
  await openTab(page, 'Yields');
  await expect(field(page, 'Harvests: 3')).toBeVisible();
});

test('keys that are pressed during a save go to the next plant', async ({ page }) => {
  await seed(page, (journal) => journal.season());
  await tap(page, 'Paste a list of varieties');
  await field(page, 'Varieties').fill('Sungold x 5');
  await tap(page, 'Add 5 plants');
  await tap(page, 'Picking round');
  await tap(page, /^Whole garden/);
  await expect(field(page, 'Fruit')).toBeFocused();
  // The third plant is skipped.
  await page.keyboard.type('11\n110\n12\n120\n\n13\n130');
  await expect(field(page, 'Weight (g)')).toHaveValue('130');
  await page.evaluate(() => {
    for (const label of ['Save and next', '1', '4'])
      document.querySelector(`[role=button][aria-label="${label}"]`).click();
  });
  await expect(text(page, 'Plant 5 of 5')).toBeVisible();
  await expect(field(page, 'Fruit')).toHaveValue('14');
  await expect(text(page, 'So far 360 g, 36 fruit')).toBeVisible();
});

test('a round starts with no earlier Undo under the thumb', async ({ page }) => {
  await seed(page, twoPlants);
  await tap(page, /^A1, /);
  await tap(page, 'Archive');
  await tap(page, 'Back');
  await tap(page, 'Picking round');
  await expect(button(page, 'Undo')).toBeVisible();
  await tap(page, /^Whole garden/);
  await expect(button(page, 'Next: weight')).toBeVisible();
  await expect(button(page, 'Undo')).toBeHidden({ timeout: 1000 });
});

test('several plants are archived together, and that is undone', async ({ page }) => {
  await seed(page, twoPlants);
  await tap(page, 'Garden actions');
  await tap(page, 'Select plants');
  await tap(page, 'Select all in Unassigned');
  await tap(page, 'Archive');
  await expect(text(page, 'Every plant is archived')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, /^Log harvest for/)).toHaveCount(2);
});

for (const [timezoneId, instant] of [
  ['Pacific/Auckland', '2026-08-01T00:30:00+12:00'],
  ['America/Los_Angeles', '2026-08-01T23:30:00-07:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('a harvest near midnight is dated by the device’s day', async ({ page }) => {
      await page.clock.install({ time: new Date(instant) });
      await seed(page, twoPlants);
      await tap(page, 'Log harvest for A2');
      await expect(field(page, 'Date')).toHaveValue('2026-08-01');
    });
  });
}
