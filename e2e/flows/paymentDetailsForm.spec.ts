import type { Page } from '@playwright/test';

import { createSquad, expect, test, updateDeviceState } from '../support';

let page: Page;

test.beforeEach(async ({ server, openApp }) => {
  const organiser = await server.createAccount('Alex Doyle');
  const squad = await createSquad(organiser);
  page = await openApp(organiser, `/squads/${squad.id}/settings`);
  await page.getByRole('button', { name: 'Add payment details' }).click();
});

async function submitPaymentDetails(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name: label }).fill(value);
  }
  await page.getByRole('button', { name: 'Save payment details' }).click();
}

test('payment details typed in any spacing are saved in their normal form', async () => {
  await submitPaymentDetails({
    'Sort code': '04 00 04',
    'Account number': '0123 4567',
    IBAN: 'gb82 west 1234 5698 7654 32',
    'Payment link': 'monzo.me/sam',
  });
  await page.getByRole('button', { name: 'Edit payment details' }).click();

  await expect(page.getByLabel('Sort code')).toHaveValue('04-00-04');
  await expect(page.getByLabel('Account number')).toHaveValue('01234567');
  await expect(page.getByLabel('IBAN')).toHaveValue('GB82 WEST 1234 5698 7654 32');
  await expect(page.getByLabel('Payment link')).toHaveValue('https://monzo.me/sam');
});

test("the server's field errors show beside the typed values", async () => {
  await submitPaymentDetails({
    IBAN: 'GB82 WEST 1234 5698 7654 33',
    'Payment link': 'http://monzo.me/sam',
  });

  await expect(page.getByRole('alert')).toHaveText([
    "That IBAN isn't valid. Check it for typos.",
    'The link must start with https://',
  ]);
  await expect(page.getByLabel('IBAN')).toHaveValue('GB82 WEST 1234 5698 7654 33');
});

test('typing a link clears the error that asks for a payment method', async () => {
  await submitPaymentDetails({});
  await expect(page.getByRole('alert')).toHaveText(
    'Add an account number, an IBAN or a payment link.',
  );

  await page.getByLabel('Payment link').fill('monzo.me/sam');

  await expect(page.getByRole('alert')).toBeHidden();
});

test('payment details saved offline show as waiting to sync', async () => {
  await updateDeviceState(page, { isOnline: false });

  await submitPaymentDetails({ 'Sort code': '04-00-04', 'Account number': '0123 4567' });

  await expect(page.getByText('Waiting to sync').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('04-00-04')).toBeVisible();
});
