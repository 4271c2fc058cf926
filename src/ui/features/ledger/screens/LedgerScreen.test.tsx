import '@shopify/flash-list/jestSetup';

import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildAttendee, buildFixture, buildLedger, NOW } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import type { LedgerAttendee } from '@domain/contracts';
import { ListRow } from '@ui/shared/components';

function buildAttendees(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildAttendee({ id: `attendee-${index}`, name: `Player ${String(index).padStart(3, '0')}` }),
  );
}

async function renderLedger(attendees: LedgerAttendee[]) {
  const app = await renderApp({
    deviceState: { launchUrl: 'stumpup://f/fixture-1' },
    routes: {
      'GET /fixtures/fixture-1': () => buildFixture(),
      'GET /fixtures/fixture-1/ledger': () => buildLedger({ attendees }),
    },
  });
  await screen.findByLabelText('Mark Player 000 paid');
  return app;
}

/** A row passes a new props object to its `ListRow` each time that it renders. */
function getRowProps() {
  return screen.UNSAFE_getAllByType(ListRow).map(row => row.props);
}

/** Ignores rows mounted since `previousRowProps`: FlashList mounts its off-screen buffer late. */
function listRerenderedRowTitles(previousRowProps: ReturnType<typeof getRowProps>) {
  const currentRowProps = getRowProps();
  return previousRowProps
    .filter(props => !currentRowProps.includes(props))
    .map(props => props.title);
}

it('renders only the tapped row of 200 between Mark paid and the refetch', async () => {
  const attendees = buildAttendees(200);
  const { server } = await renderLedger(attendees);
  const paidAttendee = buildAttendee({
    ...attendees[0],
    payment: 'paid',
    paymentAmountPence: 500,
    paidAt: NOW,
    owedPence: 0,
  });
  server.routes['PUT /attendees/attendee-0/payment'] = () => paidAttendee;
  // `nextReminderAt` makes the refetched ledger distinguishable from the optimistic one.
  server.routes['GET /fixtures/fixture-1/ledger'] = () =>
    buildLedger({ attendees: [paidAttendee, ...attendees.slice(1)], nextReminderAt: NOW });
  const previousRowProps = getRowProps();

  await fireEventAsync.press(screen.getByLabelText('Mark Player 000 paid'));
  await screen.findByText('Next automatic reminder at 12:30');

  expect(screen.getByLabelText('Collected £5.00')).toBeOnTheScreen();
  expect(previousRowProps.length).toBeGreaterThan(5);
  expect(listRerenderedRowTitles(previousRowProps)).toEqual(['Player 000']);
});

it('does not render a row with a queued action when another row is tapped', async () => {
  const { device } = await renderLedger(buildAttendees(200));
  await act(async () => device.updateState({ isOnline: false }));
  await fireEventAsync.press(screen.getByLabelText('Mark Player 000 paid'));
  await screen.findByText('In · Waiting to sync');
  const previousRowProps = getRowProps();

  await fireEventAsync.press(screen.getByLabelText('Mark Player 001 paid'));

  expect(listRerenderedRowTitles(previousRowProps)).toEqual(['Player 001']);
});

it('enables Remind now again after a failed delivery', async () => {
  const { server } = await renderLedger(buildAttendees(1));
  server.routes['POST /attendees/attendee-0/remind'] = () => ({
    outcome: 'failed',
    reminderAvailableAt: null,
  });
  await fireEventAsync.press(screen.getByLabelText('Player 000, In, Unpaid'));

  await fireEventAsync.press(screen.getByLabelText(/^Remind now/));

  await screen.findByText(/^We couldn't reach Player 000/, { includeHiddenElements: true });
  await waitFor(() => expect(screen.getByLabelText(/^Remind now/)).toBeEnabled());
});
