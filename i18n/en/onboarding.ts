export const onboarding = {
  tagline: 'Understand what your dog is showing you, with the evidence in plain sight.',
  start: 'Get started',
  noticeTitle: 'Before you start',
  vet: {
    title: 'Not a vet',
    message:
      'AI analysis does not replace a veterinarian. A reading can be wrong, and never means that a dog is safe to approach. If your dog seems unwell, call a vet.',
  },
  stays: {
    title: 'What stays on it',
    message:
      'Your diary, walks, routes, health log and recordings. You need no account, and there is no tracking.',
  },
  leaves: {
    title: 'What leaves this phone',
    message:
      'Only when you ask: a scan photo, a bark’s measurements, a week’s counts, or your chat messages, with details from your dog’s profile. They pass through our server to a third-party AI model. Our server stores none of them.',
  },
  accept: 'Accept and continue',
  acceptWithoutAi: 'Accept with AI turned off',
  dogTitle: 'Your dog',
  returning: 'Used Pawlance before?',
  finish: 'Start',
};
