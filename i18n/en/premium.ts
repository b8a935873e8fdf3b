export const premium = {
  title: 'Premium',
  reasons: {
    none: { title: 'Pawlance without the limits', message: 'One subscription covers all your dogs.' },
    scans: {
      title: 'You have used today’s {{scans}} free scans',
      message: 'They come back at midnight. Premium has no limit.',
    },
    chatMessages: {
      title: 'You have used today’s {{chatMessages}} free messages',
      message: 'They come back at midnight. Premium has no limit.',
    },
    tracks: { title: 'That track is part of Premium', message: 'Three tracks are always free.' },
  },
  benefits: {
    scans: { title: 'Unlimited scans', message: 'Body language and barks, at any time' },
    chatMessages: { title: 'Advanced AI chat', message: 'A larger model, and no daily limit' },
    tracks: { title: 'The full sound library', message: 'All 12 calming tracks' },
  },
  plan: 'Plan',
  plans: {
    monthly: { name: 'Monthly', billed: 'Every month', terms: '{{price}} a month. Renews until you cancel.' },
    yearly: { name: 'Yearly', billed: 'Once a year', terms: '{{price}} a year. Renews until you cancel.' },
  },
  renewal:
    'Your app store takes the payment. A plan renews unless you cancel it there at least 24 hours before its period ends.',
  notOnSale: 'Plans are not on sale in this version.',
  subscribe: 'Subscribe',
  restore: 'Restore',
  active: 'Premium is active',
  owned: { title: 'You have Premium', message: 'Everything is unlocked, for all your dogs.' },
  carryOn: 'Continue',
  subscription: 'Subscription',
  status: {
    free: { title: 'Free plan', message: '{{scans}} scans and {{chatMessages}} chat messages a day' },
    premium: { title: 'Premium', message: 'Active. Works offline until {{date}}.' },
    unconfirmed: {
      title: 'Premium is paused',
      message: 'It has not been confirmed lately. Connect to the internet to bring it back.',
    },
  },
  upgrade: 'Upgrade to Premium',
  manage: 'Manage subscription',
  terms: {
    title: 'Terms',
    advice: {
      title: 'Guidance, not diagnosis',
      message:
        'AI analysis does not replace a veterinarian. Readings and replies can be wrong, and never mean that a dog is safe to approach. You stay responsible for your dog’s care.',
    },
    plans: {
      title: 'Free and Premium',
      message:
        'The free plan has {{scans}} scans and {{chatMessages}} chat messages a day, and 3 calming tracks. Premium lifts both daily limits, uses a larger AI model and opens all 12 tracks.',
    },
    payment: {
      title: 'Payment and renewal',
      message:
        'Premium is a monthly or yearly subscription. Your app store shows the price before you confirm, and takes the payment. It renews for the same period unless you cancel at least 24 hours before that period ends.',
    },
    cancelling: {
      title: 'Cancelling and refunds',
      message:
        'Cancel or ask for a refund in your app store. Premium lasts to the end of the period you paid for. Deleting the app or your account does not cancel a subscription.',
    },
    ending: {
      title: 'When Premium ends',
      message:
        'The free limits return, and every record stays open to you. The same happens when you sign out, or after {{days}} days offline, until Premium is confirmed again.',
    },
    account: {
      title: 'Your account and records',
      message:
        'Your account holds your subscription, and you can delete it in Settings. Your records are yours and stay on this phone. We cannot recover them, so export any that you want to keep.',
    },
    use: {
      title: 'Fair use',
      message:
        'Pawlance is for your personal use. Never use it to harm or frighten an animal. Automated or very rapid requests are refused, and online features may at times be unavailable.',
    },
    rights: {
      title: 'Your rights',
      message:
        'Your app store’s terms also apply. Nothing here limits the rights that consumer law gives you.',
    },
  },
};

export const premiumFailures = {
  store_not_connected: {
    title: 'The store is not connected',
    advice:
      'This version cannot sell Premium, and you were not charged. If you already have it, choose Restore.',
  },
  store_failed: { title: 'The store had a problem', advice: 'Try again in a moment.' },
  purchase_unconfirmed: {
    title: 'The purchase is not confirmed yet',
    advice: 'Once your app store approves it, choose Restore.',
  },
  nothing_to_restore: {
    title: 'No subscription was found',
    advice: 'Check that you are signed in with the email you subscribed with.',
  },
};
