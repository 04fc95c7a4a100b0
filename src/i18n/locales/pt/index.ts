import { account } from './account';
import { alarmStatus } from './alarm-status';
import { app } from './app';
import { editor } from './editor';
import { filters } from './filters';
import { history } from './history';
import { home } from './home';
import { meeting } from './meeting';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { pause } from './pause';
import { readiness } from './readiness';
import { ring } from './ring';
import { settings } from './settings';
import { shared } from './shared';

export const pt = {
  shared,
  notifications,
  home,
  ring,
  meeting,
  editor,
  settings,
  readiness,
  history,
  filters,
  onboarding,
  account,
  alarmStatus,
  pause,
  app,
};
