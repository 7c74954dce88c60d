export const startup = {
  unknown: {
    title: 'Your data couldn’t be opened',
    message:
      'Nothing has been changed or deleted. Check that the device has free space, then try again.',
    action: 'Try again',
  },
  newerVersion: {
    title: 'Update Daynotch',
    message:
      'Your data was saved by a newer version of Daynotch. It is safe, and opens again once you update.',
    action: 'Try again',
  },
  inUse: {
    title: 'Daynotch is open in another tab',
    message: 'To keep your data safe, only one tab can use it at a time.',
    action: 'Use here',
  },
  storageUnavailable: {
    title: 'This browser can’t store your data',
    message:
      'Daynotch keeps everything on this device and needs site storage to do so. Leave private browsing or allow site data, then try again.',
    action: 'Try again',
  },
  crashed: {
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Everything that you saved is safe.',
    action: 'Try again',
  },
};
