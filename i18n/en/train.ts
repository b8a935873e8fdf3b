export const train = {
  whistle: { title: 'Whistle' },
  clicker: { title: 'Clicker' },
  calming: { title: 'Calming' },
};

export const trainFailures = {};
