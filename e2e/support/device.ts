import type { Page } from '@playwright/test';

import type { DeviceState, FakeDevice } from '@dev/fakes/device';

declare const device: FakeDevice;

export function getDeviceState(page: Page): Promise<DeviceState> {
  return page.evaluate(() => device.getState());
}

export async function updateDeviceState(page: Page, changes: Partial<DeviceState>) {
  await page.waitForFunction(() => 'device' in globalThis);
  await page.evaluate(state => device.updateState(state), changes);
}

/** Presses Android's Back button while a sheet intercepts it. */
export function pressBackButton(page: Page) {
  return page.evaluate(() => [...device.backButtonListeners].at(-1)?.());
}
