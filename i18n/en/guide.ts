export const guide = {
  title: 'Field guide',
  sections: { moods: 'Moods', cues: 'Cues', misreadings: 'Misreadings' },
  moods: {
    happy: 'Everything is loose. The body curves, the eyes are soft and the tail rides at its usual height.',
    anxious: 'The dog makes itself small. Ears go back, the tail drops and the weight shifts away.',
    curious: 'The dog reaches towards something with a soft body. Ears come forward and the head may tilt.',
    alert: 'The dog grows tall and still, fixed on one thing. It is deciding what to do next.',
  },
  part: 'Part of the dog',
  suggests: 'Suggests {{moods}}',
  or: ' or ',
  saysLittle: 'Says little by itself',
  rulesOutHappy: 'Rules out Happy',
  misreadings: {
    wag: {
      title: 'A wag is not a welcome',
      truth: 'A wag shows excitement of any kind. A high, stiff one can come just before a lunge.',
    },
    smile: {
      title: 'A wide smile can be stress',
      truth: 'Look at the corners of the mouth. Drawn far back in a ridged face, they mean strain or heat.',
    },
    guilt: {
      title: 'The guilty look is worry',
      truth: 'A low head and averted eyes answer your tone now. They say nothing of what happened earlier.',
    },
    belly: {
      title: 'Belly up may mean stop',
      truth: 'A loose, wriggling dog may want a rub. A still one with a tight mouth is asking for room.',
    },
    yawn: {
      title: 'A yawn is not always tiredness',
      truth: 'Away from naps and meals, yawns and lip licks are early signs of unease.',
    },
    still: {
      title: 'Still is not calm',
      truth: 'A dog that freezes under a hand or over a bowl is giving a serious warning.',
    },
    hackles: {
      title: 'Hackles are not anger',
      truth: 'Hair rises with fear, surprise or excitement. The rest of the dog says which.',
    },
  },
};
