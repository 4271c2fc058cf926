import type { Action } from '@data/actions/types';

export const sync = {
  droppedTitle_one: "A change wasn't saved",
  droppedTitle_other: "{{count}} changes weren't saved",
  acknowledge: 'OK',
  expired: "It waited more than an hour for a connection, so it wasn't sent.",
  blockedTitle: "A change won't sync",
  blockedMessage: '“{{change}}” keeps failing, and your later changes are waiting behind it.',
  discard: 'Discard this change',
  keepTrying: 'Keep trying',
  actions: {
    addGuest: 'Adding {{name}} as a guest',
    cancelFixture: 'Cancelling the fixture',
    claimPayment: "Saying you've paid",
    createFixture: 'Your new fixture at {{name}}',
    createSquad: 'Your new squad, {{name}}',
    remindAttendee: 'Your reminder to {{name}}',
    remindFixture: 'Your reminder to everyone eligible',
    removeAttendee: 'Removing {{name}}',
    savePaymentDetails: 'Your payment details',
    setAvailability: "{{name}}'s availability",
    setOwnAvailability: 'Your reply',
    setPayment: "{{name}}'s payment",
    updateFixture: 'Your changes to the fixture',
    updateProfile: 'Your new name',
    updateSquad: 'Your changes to the squad',
  } satisfies Record<Action['type'], string>,
} as const;
