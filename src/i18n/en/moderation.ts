export const moderation = {
  title: 'Moderation queue',
  sections: { reported: 'Reported', hidden: 'Hidden', suspended: 'Suspended' },
  kinds: { posts: 'Posts', comments: 'Comments', places: 'Places' },
  placeKinds: { farm: 'Farm', market: 'Market', garden: 'Garden' },
  reportCount_one: '{{count}} report',
  reportCount_other: '{{count}} reports',
  hide: 'Hide',
  restore: 'Restore',
  keep: 'Keep',
  placeMap: 'Map of {{name}}',
  openPost: 'Open post',
  suspension: {
    action: 'Suspend author',
    profileAction: 'Suspend from posting',
    title: 'Suspend {{name}}?',
    message:
      'They can still read and keep their logbook, but cannot post, comment or share until you reinstate them.',
    confirm: 'Suspend',
    tag: 'Author suspended',
    lift: 'Reinstate',
  },
  toasts: {
    hide: 'Hidden from the community',
    restore: 'Visible to all, and its reports dismissed',
    suspended: '{{name}} can no longer post',
    lifted: '{{name}} can post again',
  },
  emptyTitles: {
    reported: 'Nothing to review',
    hidden: 'Nothing is hidden',
    suspended: 'Nobody is suspended',
  },
  emptyMessages: {
    reported: 'What growers report arrives here. A post needs three reports.',
    hidden: 'What you hide stays here, where you can restore it.',
    suspended: 'You can suspend a grower from their profile, or from this queue.',
  },
};
