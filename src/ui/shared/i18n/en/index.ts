import { auth } from './auth';
import { balances } from './balances';
import { common } from './common';
import { dates } from './dates';
import { errors } from './errors';
import { fixture } from './fixture';
import { fixtureForm } from './fixtureForm';
import { forms } from './forms';
import { guests } from './guests';
import { home } from './home';
import { join } from './join';
import { ledger } from './ledger';
import { members } from './members';
import { notifications } from './notifications';
import { player } from './player';
import { profile } from './profile';
import { reminders } from './reminders';
import { settings } from './settings';
import { squad } from './squad';
import { squadForm } from './squadForm';
import { sync } from './sync';
import { venue } from './venue';

export const en = {
  auth,
  balances,
  common,
  dates,
  errors,
  fixture,
  fixtureForm,
  forms,
  guests,
  home,
  join,
  ledger,
  members,
  notifications,
  player,
  profile,
  reminders,
  settings,
  squad,
  squadForm,
  sync,
  venue,
};
