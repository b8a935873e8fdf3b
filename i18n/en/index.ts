import { common } from './common';
import { diary } from './diary';
import { dogs } from './dogs';
import { failures } from './failures';
import { guide } from './guide';
import { home } from './home';
import { onboarding } from './onboarding';
import { premium } from './premium';
import { scanner } from './scanner';
import { scans } from './scans';

export const en = { common, diary, dogs, failures, guide, home, onboarding, premium, scanner, scans };
