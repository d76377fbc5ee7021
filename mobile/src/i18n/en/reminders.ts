export const notification = {
  private: 'Upcoming appointment',
  named: '{{title}} – {{name}}',
  openForMore: 'Open Tendfold to keep your reminders coming',
} as const
