export const settings = {
  title: 'Settings',
  sections: {
    walking: 'Walking',
    island: 'Island',
    data: 'Your data',
    about: 'About',
  },
  defaultGoal: 'Default goal',
  units: { title: 'Units', metric: 'Metric', imperial: 'Imperial' },
  theme: {
    title: 'Theme',
    meadow: 'Meadow',
    blossom: 'Blossom',
    autumn: 'Autumn',
    aurora: 'Aurora',
  },
  pet: { title: 'Pet', fox: 'Fox', cat: 'Cat', rabbit: 'Rabbit' },
  lockedChoice: '{{name}}, needs Premium',
  reminder: {
    title: 'Quiet {{pet}} reminder',
    description: 'One gentle note after 3 days without a walk',
    refusedTitle: 'Notifications are off for Sunny Route',
    refusedBody: 'Allow them in your phone’s settings to get the reminder.',
    channelName: 'Quiet pet reminder',
    notificationTitle: 'Your {{pet}} is having a quiet day',
    notificationBody:
      'It’s curled up on your island, ready whenever you feel like a walk.',
  },
  dataFooter:
    'Your walks and your island live on this phone only. They are not in any cloud backup.',
  export: {
    title: 'Export my data',
    description: 'Walks, tracks, plants and rays in one file',
    pending: 'Preparing your file…',
    failed: 'The export didn’t finish. Check your free space and tap to retry.',
  },
  deletion: {
    title: 'Delete all data',
    description: 'Start again with an empty island',
    pending: 'Deleting…',
    deleted: 'All your data has been deleted.',
    failed: 'Not everything could be deleted. Tap to try again.',
    confirmTitle: 'Delete all data?',
    confirmBody:
      'Your walks, plants, rays and settings will be removed from this phone, and a walk in progress will stop. This can’t be undone.\n\nIt does not cancel a subscription.',
    confirm: 'Delete',
  },
  privacy: {
    title: 'Privacy',
    description: 'No account, no ads, no analytics',
    paragraphs: [
      'Your routes, walks, tracks and island are worked out and kept on this phone.',
      'To do its job, the app asks online services for the map areas you look at or plan through, for the places you type into search, and for the weather. Search and weather get your position only to about a kilometre.',
      'If you subscribe, the store gets the purchase and nothing about your walks.',
    ],
  },
  credits: {
    title: 'Data credits',
    description: 'Who makes the maps and the weather',
    paragraphs: [
      'Streets, buildings and places ©\u00A0OpenStreetMap contributors, under the Open Database License.',
      'Base map © Mapbox.',
      'Weather data by Open-Meteo.com, under CC\u00A0BY\u00A04.0.',
      'Comfortaa and Nunito under the SIL Open Font License. Icons by Lucide.',
    ],
  },
  version: 'Sunny Route Finder {{version}}',
} as const;
