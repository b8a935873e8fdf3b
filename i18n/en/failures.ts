import { accountFailures } from './account';
import { backupFailures } from './backup';
import { barkFailures } from './bark';
import { premiumFailures } from './premium';
import { walksFailures } from './walks';

export const failures = {
  ...accountFailures,
  ...backupFailures,
  ...barkFailures,
  ...premiumFailures,
  ...walksFailures,
  offline: { title: 'You are offline', advice: 'Connect to the internet, then try again.' },
  unreachable: { title: 'The service cannot be reached', advice: 'Check your connection, then try again.' },
  timeout: { title: 'That took too long', advice: 'Check your connection, then try again.' },
  not_set_up: {
    title: 'Online features are not set up',
    advice: 'This copy of Pawlance has no service to call. Everything else still works.',
  },
  ai_off: { title: 'AI is turned off', advice: 'Nothing was sent. You can turn it on in Settings.' },
  model_not_configured: { title: 'AI is not set up', advice: 'The service has no model to ask yet.' },
  model_busy: { title: 'The AI is busy', advice: 'Wait a minute, then try again.' },
  model_failed: { title: 'The AI did not answer', advice: 'Try again in a moment.' },
  model_reply_invalid: {
    title: 'The answer could not be used',
    advice: 'It was incomplete, and Pawlance does not guess. Try again.',
  },
  rate_limited: { title: 'Too many requests', advice: 'Wait a minute, then try again.' },
  too_large: { title: 'That is too large to send', advice: 'Try again with something smaller.' },
  bad_request: { title: 'The service could not read that', advice: 'Try again, or update the app.' },
  bad_key: { title: 'The service refused this app', advice: 'Update the app, then try again.' },
  bad_token: { title: 'Your sign-in has expired', advice: 'Sign in again from Settings.' },
  server_error: { title: 'The service had a problem', advice: 'Try again in a moment.' },
  storage: { title: 'That was not saved', advice: 'Check that the phone has free space, then try again.' },
  camera: { title: 'The photo was not taken', advice: 'Try again, or choose one from the library.' },
  photo_unreadable: {
    title: 'That photo cannot be opened',
    advice: 'The file may be damaged. Choose another one.',
  },
  photo_heic: {
    title: 'This HEIC photo cannot be opened here',
    advice: 'Most browsers cannot read HEIC. Save it as a JPEG and choose that.',
  },
  unknown: { title: 'That did not work', advice: 'Try again.' },
};
