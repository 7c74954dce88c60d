import { backup } from './backup';
import { calendar } from './calendar';
import { chart } from './chart';
import { common } from './common';
import { compare } from './compare';
import { dashboard } from './dashboard';
import { detail } from './detail';
import { editor } from './editor';
import { entry } from './entry';
import { format } from './format';
import { goals } from './goals';
import { insights } from './insights';
import { log } from './log';
import { organize } from './organize';
import { overview } from './overview';
import { pro } from './pro';
import { reminders } from './reminders';
import { report } from './report';
import { screens } from './screens';
import { search } from './search';
import { settings } from './settings';
import { spreadsheet } from './spreadsheet';
import { startup } from './startup';
import { violations } from './violations';
import { widgets } from './widgets';

export const ENGLISH_STRINGS = {
  backup,
  calendar,
  chart,
  common,
  compare,
  dashboard,
  detail,
  editor,
  entry,
  format,
  goals,
  insights,
  log,
  organize,
  overview,
  pro,
  reminders,
  report,
  screens,
  search,
  settings,
  spreadsheet,
  startup,
  violations,
  widgets,
};
