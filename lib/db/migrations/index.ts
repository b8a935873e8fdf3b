import { diary } from './001-diary';
import { walks } from './002-walks';
import { health } from './003-health';
import { chat } from './004-chat';
import { training } from './005-training';

/** Append only: `user_version` counts those applied. Moments are epoch milliseconds, days are yyyy-MM-dd. */
export const MIGRATIONS = [diary, walks, health, chat, training];
