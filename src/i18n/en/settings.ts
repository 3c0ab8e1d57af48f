export const settings = {
  title: 'Settings',
  editProfile: 'Edit profile',
  profileSaved: 'Profile saved',
  preferences: 'Preferences',
  account: 'Account',
  version: 'Cropkin, version {{version}}',
  homeLocation: {
    title: 'Home location',
    description:
      'New plots start here, and get its weather until you move them. Without it, they start at the centre of your region. Other growers never see it.',
    notSet: 'Not set',
    remove: 'Remove home location',
    saved: 'Home location saved',
    removed: 'Home location removed',
    degrees: {
      north: '{{degrees}}° N',
      south: '{{degrees}}° S',
      east: '{{degrees}}° E',
      west: '{{degrees}}° W',
    },
  },
  units: {
    title: 'Units',
    metric: 'Metric',
    imperial: 'Imperial',
    examples: { metric: 'kg, g, L, m², ha, °C', imperial: 'lb, oz, US gal, ft², acre, °F' },
  },
  language: { title: 'Language', system: 'Automatic', en: 'English', fr: 'Français' },
  theme: { title: 'Theme', system: 'Automatic', light: 'Light', dark: 'Dark' },
  sync: {
    title: 'Sync',
    statuses: {
      offline: 'Offline',
      delayed: 'Sync is delayed',
      syncing: 'Syncing',
      synced: 'Up to date',
    },
    pendingCount_one: '{{count}} entry is waiting to sync',
    pendingCount_other: '{{count}} entries are waiting to sync',
    nothingPending: 'Nothing is waiting on this phone',
    notSaved: 'Not saved',
    none: 'None',
    syncNow: 'Sync now',
    finished: 'Everything is synced',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Cropkin?',
    message: 'Your logbook stays in your account. You will need a connection to sign in again.',
    pendingAction: 'Sign out anyway',
    pendingTitle: 'Sign out before syncing?',
    pendingMessage_one:
      '{{count}} entry is only on this phone. It will not sync until you sign in here again.',
    pendingMessage_other:
      '{{count}} entries are only on this phone. They will not sync until you sign in here again.',
  },
};
