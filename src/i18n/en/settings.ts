export const settings = {
  subtitle: 'Everything stays on this device',
  sections: {
    tracking: 'Tracking',
    appearance: 'Theme',
    time: 'Days and weeks',
    privacy: 'Privacy',
  },
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  weekStart: 'Week starts on',
  dayStart: 'Day starts at',
  dayStartHint: 'Entries before this time count towards the day before',
  privacySummary: 'No ads, no account, no tracking',
  deleteAll: {
    action: 'Delete all data',
    title: 'Delete all data?',
    message:
      'This erases every parameter, entry, goal, reminder, widget and setting from this device. It can’t be undone.',
    keptMessage:
      'Only your Pro purchase is kept. Files that you exported earlier stay wherever you saved them.',
    keyword: 'DELETE',
    keywordLabel: 'Type DELETE to confirm',
    confirm: 'Delete everything',
    done: 'All data deleted',
    incomplete:
      'Your data is deleted, but some files or notifications remain. Reopen Daynotch to clear them.',
  },
  privacy: {
    headline: 'Your data is yours alone',
    ads: {
      title: 'No ads',
      message: 'Daynotch shows no advertising, in the free version or in Pro.',
    },
    account: {
      title: 'No account',
      message: 'There is nothing to sign in to, and no server that holds a copy of what you log.',
    },
    tracking: {
      title: 'No tracking',
      message:
        'There are no analytics and no crash reports. Only buying or checking Pro contacts anyone: your app store.',
    },
    device: {
      title: 'Only on this device',
      message:
        'Your data stays out of cloud backups too, so this is the only copy. Export a backup from Settings now and then.',
    },
    deletion: {
      title: 'Gone when you say so',
      message:
        '“Delete all data” in Settings erases everything at once. There is nobody that you need to ask.',
    },
  },
};
