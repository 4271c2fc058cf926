export const venue = {
  addToCalendar: 'Add to calendar',
  directions: 'Directions',
  directionsTo: 'Directions to {{venueName}}',
  calendar: {
    added: 'Added to your calendar',
    updated: 'Updated in your calendar',
    denied: "Not added. Allow calendar access for Stump Up in your phone's settings.",
    failed: "Couldn't add this fixture. Check that your phone has a calendar set up.",
    fee: 'Fee: {{amount}}',
    free: 'Free',
  },
} as const;
