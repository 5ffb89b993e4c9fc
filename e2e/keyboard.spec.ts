import { button, expect, field, test, text } from './support/test';

/** Presses Tab until the control has the focus, and then this key. No pointer is used. */
async function reach(page, control, key = 'Enter') {
  await control.waitFor();
  const focused = () => control.evaluate((element) => element === document.activeElement);
  for (let presses = 0; presses < 40 && !(await focused()); presses++) await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
  await page.keyboard.press(key);
}

test(
  'a season’s first day works by keyboard alone, and says what happened',
  { tag: '@a11y' },
  async ({ page }) => {
    const status = page.getByRole('status');
    await page.goto('/');
    await reach(page, button(page, 'Start my garden'));

    await reach(page, button(page, 'Add plant'));
    await expect(field(page, 'Variety')).toBeFocused();
    await page.keyboard.type('Brandywine\n');

    await reach(page, button(page, 'Log harvest'));
    await expect(field(page, 'Fruit count')).toBeFocused();
    await page.keyboard.type('3\n');
    await expect(page.getByRole('alert')).toHaveText('Enter what the harvest weighs');
    await expect(field(page, 'Total weight in grams')).toBeFocused();
    await page.keyboard.type('900\n');
    await expect(status).toContainText('Logged 900 g from A1');
    await expect(button(page, 'Log harvest')).toBeFocused();

    await reach(page, button(page, 'Plant actions'));
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    await page.keyboard.press('Escape');
    await expect(button(page, 'Plant actions')).toBeFocused();

    await reach(page, button(page, 'Add journal entry'));
    await expect(field(page, 'What do you see?')).toBeFocused();
    await page.keyboard.type('First flowers');
    await reach(page, button(page, 'Save entry'));
    await expect(status).toContainText('Entry saved');
    await expect(text(page, 'First flowers')).toBeVisible();

    await reach(page, button(page, 'Back'));
    await reach(page, page.getByRole('tab', { name: 'Yields' }), 'Space');
    await expect(field(page, 'Total weight: 900 g')).toBeVisible();
    await reach(page, page.getByRole('tab', { name: 'Varieties' }));
    await reach(page, button(page, 'Grow again'));
    await reach(page, page.getByRole('radio', { name: 'Yes' }), 'Space');
    await expect(page.getByRole('radio', { name: 'Yes' })).toBeChecked();
  },
);
