export const device = {
  chooseDate: 'Choose a date',
  clearDate: 'Clear {{label}}',
  notificationChannel: 'Tasks',
  camera: {
    close: 'Close camera',
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
    take: 'Take photo',
    retake: 'Retake',
    use: 'Use photo',
    photo: 'The photo just taken',
    failed:
      'The camera is not working. Close any other app that uses it, then open it again.',
  },
  tab: {
    taken: {
      title: 'Lintel is open in another tab',
      hint: 'It runs in one tab at a time. Drafts and unsent work come with you. Save any editor that is open there first.',
    },
    handedOver: {
      title: 'Lintel has moved to another tab',
      hint: 'Your drafts and unsent work went with it. You can close this tab.',
    },
    useHere: 'Use Lintel here',
    stuck: 'The other tab is not answering. Close it to continue here.',
  },
};
