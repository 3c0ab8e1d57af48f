export const moderation = {
  title: 'Moderation queue',
  sections: { reported: 'Reported', hidden: 'Hidden', suspended: 'Suspended' },
  kinds: { post: 'Posts', comment: 'Comments', place: 'Places' },
  review: { post: 'Review posts', comment: 'Review comments', place: 'Review places' },
  reportCount_one: '{{count}} report',
  reportCount_other: '{{count}} reports',
  hide: 'Hide',
  restore: 'Restore',
  keep: 'Keep',
  placeMap: 'Map of {{name}}',
  openPost: 'Open post',
  parentPost: 'In reply to this post',
  appeal: 'Appeal',
  suspension: {
    action: 'Suspend author',
    profileAction: 'Suspend from posting',
    title: 'Suspend {{name}}?',
    message:
      'They can still read and keep their logbook, but cannot post, comment or share until you reinstate them.',
    confirm: 'Suspend',
    tag: 'Author suspended',
    lift: 'Reinstate',
    listMessage:
      'Suspended growers can still read and keep their logbook, but cannot post, comment, share or add places.',
  },
  toasts: {
    hide: 'Hidden from the community',
    restore: 'Visible to all, and its reports dismissed',
    undone: 'Decision undone',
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
