export const widgets = {
  create: 'Set up a widget',
  edit: 'Edit widget',
  editNamed: 'Edit {{title}}',
  remove: 'Remove widget',
  saved: 'Widget saved',
  removed: 'Widget removed',
  pin: 'Add to home screen',
  pinNamed: 'Add to home screen: {{title}}',
  pinRequested: 'Sent to your home screen to confirm',
  pinFailed: 'Your home screen didn’t respond. Add the widget with the steps below.',
  parameter: 'Parameter',
  display: 'Shows',
  displays: { latest: 'Latest value', todayTotal: 'Today’s total' },
  previews: { small: 'Small widget', medium: 'Medium widget' },
  empty: {
    title: 'Your figures at a glance',
    message:
      'Put a latest value or today’s total on your home screen. Tap it to add the next entry.',
  },
  noParameters: {
    message: 'A widget shows one of your parameters. Create one first.',
  },
  placement: {
    title: 'How to place one',
    android: [
      'Touch and hold an empty spot on your home screen, then tap Widgets.',
      'Drag Daynotch into place and choose what it shows.',
      'For the medium size, touch and hold the widget and drag it wider.',
    ],
    ios: [
      'Touch and hold your Home Screen, then tap Edit or + and add a widget. This needs iOS 17 or later.',
      'Choose Daynotch, then the small or medium size.',
      'To change what it shows, touch and hold it and tap Edit Widget.',
    ],
  },
  snapshot: {
    dayTotal: '{{day}} · total',
    noEntries: 'No entries yet',
    staleNote: 'As of {{date}}, {{time}}',
    locked: 'Widgets need Pro. Open Daynotch to check.',
    missing: 'Nothing to show. Tap to set up this widget.',
  },
};
