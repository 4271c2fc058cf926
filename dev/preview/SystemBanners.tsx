import { type ReactNode, useState } from 'react';

import { useStoreState } from '@data/store';

import type { DeviceState, FakeDevice } from '../fakes/device';

function describeHandoffs(state: DeviceState, initialState: DeviceState): string[][] {
  return [
    state.openedUrls.slice(initialState.openedUrls.length).map(url => `Opens ${url}`),
    state.sharedTexts.slice(initialState.sharedTexts.length).map(text => `Shares:\n${text}`),
    state.sharedFiles.slice(initialState.sharedFiles.length).map(file => `Shares ${file.fileName}`),
  ];
}

/** Briefly shows what a phone would hand to its share sheet or to another app. */
export function SystemBanners({ device }: { device: FakeDevice }): ReactNode {
  const [initialState] = useState(device.getState);
  return describeHandoffs(useStoreState(device), initialState).map(messages =>
    messages.map((message, index) => (
      <div key={index} aria-hidden className="system-banner" data-message={message} />
    )),
  );
}
