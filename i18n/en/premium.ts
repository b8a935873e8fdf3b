export const premium = {
  title: 'Premium',
  scansUsed: 'You have used today’s free scans',
  scansReturn: 'They come back at midnight. Premium has no limit.',
  notNow: 'Not now',
};

export const premiumFailures = {};
