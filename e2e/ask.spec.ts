import { expect, type Page } from '@playwright/test';

import { test } from './support/backendTest';

const RED_FOX_PATH = '/species/180604/ask';
const MONARCH_PATH = '/species/117273/ask';

async function sendQuestion(page: Page, question: string) {
  const responsePromise = page.waitForResponse(/\/taxa\/\d+\/ask$/);
  await page.getByRole('textbox', { name: 'Your question' }).fill(question);
  await page.getByRole('button', { name: 'Send' }).click();
  return (await responsePromise).json();
}

test('acceptance check 8: declines a diet question when there is no diet Fact', async ({
  page,
}) => {
  await page.goto(MONARCH_PATH);

  const answer = await sendQuestion(page, 'What does it eat?');

  await expect(page.getByText('The sourced facts don’t cover this.')).toBeVisible();
  expect(answer).toMatchObject({ covered: false, citedFactIds: [] });
});

test('shows the source and licence under the answer to a suggested question', async ({ page }) => {
  await page.goto(RED_FOX_PATH);

  await page.getByRole('button', { name: 'What does it eat?' }).click();

  await expect(page.getByText(/^It eats mostly mammals/)).toBeVisible();
  await expect(page.getByText(/^EltonTraits.*CC BY 4\.0$/)).toBeVisible();
});

test('sends the question on Enter', async ({ page }) => {
  await page.goto(RED_FOX_PATH);

  await page.getByRole('textbox', { name: 'Your question' }).fill('How heavy is it?');
  await page.keyboard.press('Enter');

  await expect(page.getByText(/^An adult weighs/)).toBeVisible();
});

test('keeps the latest answer in view, also after a restart', async ({ page }) => {
  await page.goto(RED_FOX_PATH);
  for (const question of ['Tell me everything', 'Diet?', 'Size?', 'How long is it pregnant?']) {
    await sendQuestion(page, question);
  }
  const latestAnswer = page.getByText(/^Pregnancy lasts/);
  await expect(latestAnswer).toBeInViewport();

  await page.reload();

  await expect(latestAnswer).toBeInViewport();
});
