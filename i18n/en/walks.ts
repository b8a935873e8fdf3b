export const walks = {
  title: 'Walks',
  units: {
    km: 'km',
    mi: 'mi',
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min',
    hours: '{{hours}} h {{minutes}} min',
  },
};

export const walksFailures = {};
