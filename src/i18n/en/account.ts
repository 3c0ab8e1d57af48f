export const account = {
  providers: { apple: 'Apple', google: 'Google' },
  security: {
    title: 'Sign-in and security',
    methods: 'Ways to sign in',
    mailCode: 'Code by e-mail',
    hasPassword: 'Your account has a password',
    noPassword: 'No password set',
    linked: 'Linked to your account',
  },
  password: {
    change: 'Change password',
    set: 'Set a password',
    description: 'Saving signs out your other devices. This phone stays signed in.',
    current: 'Current password',
    currentHint: 'Forgot it? Sign out, then choose “Forgot password?”.',
    new: 'New password',
    submit: 'Save password',
    saved: 'Password saved',
  },
  devices: {
    title: 'Devices',
    current: 'This phone',
    active: 'In use now',
    only: 'The only device signed in',
    otherCount_one: '{{count}} other device',
    otherCount_other: '{{count}} other devices',
    otherDescription: 'Signed in to your account',
    signOut: 'Sign out of other devices',
    confirmTitle: 'Sign out of other devices?',
    confirmMessage:
      'Entries waiting on them will sync once you sign in there again. This phone stays signed in.',
    confirm: 'Sign them out',
    signedOut: 'Other devices signed out',
  },
  export: {
    title: 'Export my data',
    heading: 'Everything, in one file',
    description: 'Get a ZIP file to keep on your phone or send wherever you like.',
    contents: {
      logbook: { title: 'Your logbook', subtitle: 'Plots, activities, costs and tasks' },
      photos: { title: 'Your photos', subtitle: 'From your activities and posts' },
      community: { title: 'Profile and community', subtitle: 'Posts, comments, groups and badges' },
    },
    note: 'Records are JSON files and photos are JPEG. With many photos, use Wi-Fi and keep this screen open. The file holds your costs and exact locations, so share it with care.',
    unsynced_one: '{{count}} entry has not synced from this phone, so it will not be in the file.',
    unsynced_other:
      '{{count}} entries have not synced from this phone, so they will not be in the file.',
    submit: 'Export ZIP file',
    preparing: 'Preparing your file…',
    downloading: 'Downloading…',
    percent: '{{percent}}%',
  },
  deletion: {
    title: 'Delete account',
    heading: 'This cannot be undone',
    description: 'You are about to delete the account {{account}}, with everything in it.',
    effects: {
      access: {
        title: 'You are signed out everywhere',
        subtitle:
          'Your data leaves this phone at once, including entries that have not synced, and your other signed-in phones when they next connect.',
      },
      community: {
        title: 'Your name disappears',
        subtitle:
          'Your posts and comments show “deleted user”. You leave the groups, the map and the leaderboards.',
      },
      purge: {
        title: 'Everything is erased',
        subtitle:
          'Your logbook, photos, posts and comments are erased from the server within 30 days.',
      },
    },
    exportFirst: 'Export my data first',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirmMessage: 'Nobody will be able to bring back your logbook or your photos.',
    confirm: 'Delete for good',
    cancel: 'Keep my account',
    done: 'Your account has been deleted. Your records and photos will be erased from the server within 30 days.',
  },
};
