import { createCalendar } from './calendar';

const EVENT = {
  title: 'Thursday Fives',
  location: 'Pitch 2, Mill Lane; Leeds',
  notes: 'Bring a white top',
  startsAt: Date.UTC(2027, 0, 14, 19),
  endsAt: Date.UTC(2027, 0, 14, 20),
};
const READ_ONLY_CALENDAR = { id: 'read-only', allowsModifications: false, isPrimary: true };
const SECONDARY_CALENDAR = { id: 'secondary', allowsModifications: true, isPrimary: false };
const PRIMARY_CALENDAR = { id: 'primary', allowsModifications: true, isPrimary: true };

function createFakeLibrary(overrides = {}) {
  return {
    findCalendars: async () => [READ_ONLY_CALENDAR, SECONDARY_CALENDAR, PRIMARY_CALENDAR],
    findEventById: async id => (id === 'existing-id' ? { id } : null),
    saveEvent: jest.fn(async (_title, details) => details.id ?? 'new-id'),
    ...overrides,
  };
}

describe('requestPermission', () => {
  it.each([
    ['authorized', true],
    ['denied', false],
    ['restricted', false],
  ])('converts the status %p to %p', async (status, expected) => {
    const calendar = createCalendar({ requestPermissions: async () => status });

    expect(await calendar.requestPermission()).toBe(expected);
  });

  it('treats a rejected request as denied', async () => {
    const requestPermissions = () => Promise.reject(new Error('Request was cancelled'));

    expect(await createCalendar({ requestPermissions }).requestPermission()).toBe(false);
  });
});

describe('saveEvent', () => {
  it('creates the event in the primary writable calendar', async () => {
    const library = createFakeLibrary();

    await createCalendar(library).saveEvent(EVENT, null);

    expect(library.saveEvent.mock.lastCall).toStrictEqual([
      'Thursday Fives',
      {
        calendarId: 'primary',
        startDate: '2027-01-14T19:00:00.000Z',
        endDate: '2027-01-14T20:00:00.000Z',
        location: 'Pitch 2, Mill Lane; Leeds',
        notes: 'Bring a white top',
        description: 'Bring a white top',
      },
    ]);
  });

  it('selects another calendar when the primary one is read-only', async () => {
    const library = createFakeLibrary({
      findCalendars: async () => [READ_ONLY_CALENDAR, SECONDARY_CALENDAR],
    });

    await createCalendar(library).saveEvent(EVENT, null);

    expect(library.saveEvent.mock.lastCall[1].calendarId).toBe('secondary');
  });

  it('rejects when no calendar is writable', async () => {
    const library = createFakeLibrary({ findCalendars: async () => [READ_ONLY_CALENDAR] });

    const result = createCalendar(library).saveEvent(EVENT, null);

    await expect(result).rejects.toThrow('No writable calendar');
  });

  it('updates an event that still exists', async () => {
    const eventId = await createCalendar(createFakeLibrary()).saveEvent(EVENT, 'existing-id');

    expect(eventId).toBe('existing-id');
  });

  it('creates an event when the previous one was deleted', async () => {
    const eventId = await createCalendar(createFakeLibrary()).saveEvent(EVENT, 'deleted-id');

    expect(eventId).toBe('new-id');
  });
});
