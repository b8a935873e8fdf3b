export const backup = {
  erase: {
    title: 'Start over',
    detail: 'Erases every dog, record and setting on this phone, and signs you out.',
    action: 'Delete all data',
    question: 'Delete all data?',
    warning:
      'This cannot be undone, so export first to keep a copy. It does not cancel a subscription or delete an account.',
    confirm: 'Delete everything',
    done: 'All data deleted',
  },
};

export const backupFailures = {
  records_in_use: {
    title: 'Open in another tab',
    advice: 'Pawlance works in one tab at a time. Your records are safe. Close the other tab, then retry.',
  },
  records_newer: {
    title: 'Pawlance needs an update',
    advice: 'Your records were saved by a newer release, and are untouched. Update the app to open them.',
  },
  records_unreadable: {
    title: 'Your records did not open',
    advice:
      'Nothing has been deleted. Free some space or restart the phone, then retry. Do not uninstall Pawlance, as that erases them.',
  },
};
