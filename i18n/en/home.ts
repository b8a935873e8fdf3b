export const home = {
  editDog: 'Edit {{name}}',
  level: 'Bond level {{level}}',
  xp: '{{xp}} / {{nextAt}} XP',
  scan: 'Scan',
  todaysMood: 'Today’s mood',
  lastMood: 'Last mood',
  noMood: 'No mood yet – try a scan',
};
