export const settings = {
  title: 'Settings',
  units: 'Units',
  distanceUnit: 'Distance',
  weightUnit: 'Weight',
  aiAndPrivacy: 'AI and privacy',
  ai: 'Use AI',
  aiOn: 'Scans, insights and chat go to a third-party AI model when you ask.',
  aiOff: 'Photo scans and chat replies are off. Barks and insights use rules on this phone.',
  version: 'Pawlance {{version}}',
  privacy: {
    title: 'Privacy',
    stays: {
      title: 'Kept on this phone',
      message:
        'Your dogs, diary, walks, routes, health log and chats are stored here, and never on our server. There are no adverts, analytics or tracking.',
    },
    sentForAi: 'Sent only when you ask',
    notSent: 'Not sent while AI is off',
    body: {
      title: 'Body scan',
      message:
        'The photo, made smaller and without its location, with your dog’s breed and ear and tail shape. A guided reading sends nothing.',
    },
    bark: {
      title: 'Bark',
      message:
        'Its pitch, loudness, length, rhythm and tone, and the situation if you choose one. Never the recording.',
    },
    insight: {
      title: 'Weekly insight',
      message:
        'Seven days of totals for diary entries, moods, walks, meals, water, medication and vaccines. Never names, notes, photos or routes.',
    },
    chat: {
      title: 'Chat',
      message: 'The last 20 messages of the conversation, with your dog’s name, breed, sex and age.',
    },
    route: {
      title: 'Where it goes',
      message:
        'Through our server to a third-party AI model. Our server stores none of it. It sees your internet address, which its host may log, and your account if you are signed in. The model’s provider gets neither, and has its own rules on what it keeps.',
    },
    otherwise: 'Apart from AI',
    account: {
      title: 'Your account',
      message:
        'Needed only for Premium. The server then keeps your email address, sign-in details and subscription status, until you delete the account.',
    },
    maps: {
      title: 'Maps',
      message: 'Apple or Google draws the map behind a walk, and so learns which area is on screen.',
    },
    backups: {
      title: 'Phone backups',
      message:
        'An iPhone’s own backup includes your records. Android’s cloud backup leaves them out, so export them before you change phones.',
    },
    exports: {
      title: 'Exports',
      message:
        'An export goes only where you send it. It holds your routes and photos, and anyone with the file can read it.',
    },
  },
};
