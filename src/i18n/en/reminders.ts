export const reminders = {
  newReminder: 'New reminder',
  editReminder: 'Edit reminder',
  delete: 'Delete reminder',
  deletedToast: 'Reminder deleted',
  target: 'Remind me to log',
  groupOption: 'The whole group in one sheet',
  time: 'Time',
  timeHint: 'Tap to change',
  weekdays: 'Repeat on',
  switchLabel: '{{name}} at {{time}}',
  everyDay: 'Every day',
  next: 'Next: {{day}}',
  tomorrow: 'tomorrow',
  status: {
    disabled: 'Off',
    blocked: 'Not scheduled',
    emptyGroup: 'Paused: this group has nothing to log',
    overLimit: 'Not scheduled: over the limit',
  },
  onlyWhileOpen: 'In a browser, reminders appear only while Daynotch is open.',
  notification: {
    body: 'Time to log. Tap to add an entry.',
    yesNoBody: 'Time to log. Yes or no?',
    answerFailed: 'Your answer couldn’t be saved. Tap to log it.',
  },
  banner: {
    denied: {
      title: 'Notifications are off',
      message: 'Reminders can’t appear until you allow notifications for Daynotch.',
      action: 'Open settings',
    },
    deniedInBrowser: {
      title: 'Notifications are off',
      message: 'Allow notifications for Daynotch in your browser’s site settings, then reload.',
    },
    undetermined: {
      title: 'Reminders need notifications',
      message: 'Daynotch sends none except the reminders you set.',
      action: 'Allow notifications',
    },
    unavailable: {
      title: 'No notifications in this browser',
      message: 'Your reminders are kept, and travel in a backup to the phone app.',
    },
    inexact: {
      title: 'Reminders may be late',
      message: 'Android can delay them by up to an hour unless you allow “Alarms & reminders”.',
      action: 'Allow exact times',
    },
    overLimit: {
      title: 'Too many reminders',
      message:
        'A phone holds {{limit}} notifications. A daily reminder uses one, and any other uses one for each of its days. Switch one off, or make it daily.',
    },
  },
  empty: {
    title: 'No reminders yet',
    message: 'Get a nudge at the time you choose. One tap on it opens the entry.',
    action: 'Add a reminder',
  },
  noParameters: {
    title: 'Nothing to remind you of yet',
    message: 'Create a parameter first, then choose when to be reminded to log it.',
  },
};
