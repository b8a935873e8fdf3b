export const backup = {
  title: 'Your data',
  export: 'Export all data',
  exportDetail: 'One JSON file, dog photos included.',
  import: 'Import from a file',
  importDetail: 'Bring in a Pawlance export.',
  imported: 'Records imported',
  nothingNew: 'Everything in that file is already here',
  preview: {
    title: 'Import this file?',
    noDogs: 'No dogs',
    exported: 'Exported {{when}}',
    allNew: '{{fresh}} new',
    someNew: '{{fresh}} new of {{total}}',
    tables: {
      dogs: 'Dogs',
      diary_entries: 'Diary entries',
      scans: 'Scans',
      walks: 'Walks',
      health_entries: 'Health entries',
      training_sessions: 'Clicker sessions',
      insights: 'Insights',
      chat_messages: 'Chat messages',
    },
    rule: 'Nothing here is deleted. Where a record is in both places, the newer edit is kept. Units and the reminder time come from the file.',
    confirm: 'Import',
  },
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
  file_unreadable: {
    title: 'That file cannot be opened',
    advice: 'Nothing was changed. Save it to this phone, then choose it again.',
  },
  file_too_large: {
    title: 'That file is too large',
    advice: 'Nothing was changed. Pawlance imports files of up to 200 MB.',
  },
  file_foreign: {
    title: 'That is not a Pawlance export',
    advice: 'Nothing was changed. Choose the JSON file just as Pawlance saved it, unzipped and in UTF-8.',
  },
  file_incomplete: {
    title: 'That export is cut short or broken',
    advice: 'Nothing was changed. Copy the file again, or make a new export.',
  },
  file_newer: {
    title: 'That export is from a newer release',
    advice: 'Nothing was changed. Update Pawlance, then import it again.',
  },
  file_damaged: {
    title: 'That export has a damaged record',
    advice: 'Nothing was changed. Make a new export, or correct this part of the file:',
  },
  not_erased: {
    title: 'Your records were not deleted',
    advice: 'Free a little space on the phone, then try again.',
  },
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
