import { account } from './account';
import { achievements } from './achievements';
import { backup } from './backup';
import { bark } from './bark';
import { chat } from './chat';
import { common } from './common';
import { diary } from './diary';
import { dogs } from './dogs';
import { failures } from './failures';
import { guide } from './guide';
import { health } from './health';
import { home } from './home';
import { insights } from './insights';
import { onboarding } from './onboarding';
import { premium } from './premium';
import { scanner } from './scanner';
import { scans } from './scans';
import { settings } from './settings';
import { train } from './train';
import { walks } from './walks';

export const en = {
  account,
  achievements,
  backup,
  bark,
  chat,
  common,
  diary,
  dogs,
  failures,
  guide,
  health,
  home,
  insights,
  onboarding,
  premium,
  scanner,
  scans,
  settings,
  train,
  walks,
};
