export const fixture = {
  attendance: '{{inCount}} in',
  attendanceOfCapacity: '{{inCount}} of {{capacity}} in',
  cancelled: 'Fixture cancelled',
  feePerPlayer: '{{amount}} each',
  finished: 'Finished',
  free: 'Free',
  full: 'Full',
  notesFromOrganiser: 'Notes from {{organiser}}',
  ownNotes: 'Your notes',
} as const;
