export const home = {
  editDog: 'Edit {{name}}',
  scan: 'Scan',
  bark: 'Bark',
  walk: 'Walk',
  todaysMood: 'Today’s mood',
  lastMood: 'Last mood',
  noMood: 'No mood yet – try a scan',
  streak: {
    title: 'Walk streak',
    days_one: 'day',
    days_other: 'days',
    start: 'A walk starts one',
    keep: 'Walk today to keep it',
  },
  badge: { newest: 'Newest', none: 'None yet', see: 'See what to earn' },
};
