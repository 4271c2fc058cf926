import type { Page } from '@playwright/test';

import { createScenario, expect, test } from '../support';

let page: Page;

/** Saves the form, and resolves to the body of its request. */
async function saveChanges() {
  const requestPromise = page.waitForRequest(request => request.method() === 'PATCH');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('status')).toContainText('Fixture updated');
  return (await requestPromise).postDataJSON();
}

async function submitPinText(text: string) {
  await page.getByRole('button', { name: 'Change pin' }).click();
  await page.getByRole('textbox', { name: 'Maps link or coordinates' }).fill(text);
  await page.getByRole('button', { name: 'Set pin' }).click();
}

test.beforeEach(async ({ server, openApp }) => {
  const { organiser, fixture } = await createScenario(server, { fixture: { capacity: 10 } });
  page = await openApp(organiser, `/f/${fixture.id}/edit`);
});

test('an edit sends only the changed fields', async () => {
  await page.getByRole('textbox', { name: 'Fee per player' }).fill('6');
  await page.getByRole('radio', { name: 'No limit' }).click();

  expect(await saveChanges()).toEqual({ feePence: 600, capacity: null });
});

test('a pasted maps link sets both coordinates', async () => {
  await submitPinText('Side gate https://maps.apple.com/?ll=53.8155%2C-1.6031');

  expect(await saveChanges()).toEqual({ lat: 53.8155, lng: -1.6031 });
});

test('text without coordinates is rejected as a pin', async () => {
  await submitPinText('Behind the leisure centre');

  await expect(page.getByRole('alert')).toContainText("We couldn't find coordinates in that.");
});

test('a tap on the map moves the pin', async () => {
  await page.getByRole('button', { name: 'Change pin' }).click();
  await page.getByRole('button', { name: 'Map' }).click();
  await page.getByRole('button', { name: 'Set pin' }).click();

  expect(await saveChanges()).toEqual({ lat: 53.8008, lng: -1.5491 });
});

test('removing the pin clears both coordinates', async () => {
  await page.getByRole('button', { name: 'Change pin' }).click();
  await page.getByRole('button', { name: 'Remove pin' }).click();

  expect(await saveChanges()).toEqual({ lat: null, lng: null });
});

test('a changed address is saved only after the pin is confirmed', async () => {
  await page.getByRole('textbox', { name: 'Address' }).fill('14 Mill Lane');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText('Choose whether to keep the pin below.');

  await page.getByRole('button', { name: 'Keep pin' }).click();

  await expect(page.getByRole('alert')).toBeHidden();
  expect(await saveChanges()).toEqual({ venueAddress: '14 Mill Lane' });
});

test('a changed address offers to remove the pin', async () => {
  await page.getByRole('textbox', { name: 'Address' }).fill('1 Abbey Road');

  await page.getByRole('button', { name: 'Remove pin' }).click();

  expect(await saveChanges()).toEqual({ venueAddress: '1 Abbey Road', lat: null, lng: null });
});
