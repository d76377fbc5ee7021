export const recentlyDeleted = {
  title: 'Recently deleted',
  explanation: 'Only you see these. They stay on this phone for 30 days.',
  emptyTitle: 'Nothing was deleted lately',
  emptyMessage:
    'What you delete, and what anyone takes off an item, stays here for 30 days so that you can restore it.',
  takenOff: 'From {{title}}',
  takenOffBy: 'Taken off {{title}} by {{name}}',
  files_one: 'With {{count}} file',
  files_other: 'With {{count, number}} files',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  deletedAt: 'Deleted on {{when}}.',
  comesBack: 'Restoring brings it back for everyone who has this section, with all that belonged to it.',
  restore: 'Restore',
  restored: '“{{title}}” is back.',
  deleteNow: 'Delete now',
  deleteNowTitle: 'Delete “{{title}}” from this phone?',
  deleteNowMessage:
    'Its files and earlier versions go too, and this cannot be undone. If you use Tendfold on another phone, delete it there as well.',
  failed: 'This list did not open',
} as const
