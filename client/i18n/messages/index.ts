import { bay } from './bay';
import { browser } from './browser';
import { capacity } from './capacity';
import { changes } from './changes';
import { common } from './common';
import { damage } from './damage';
import { dashboard } from './dashboard';
import { deficiency } from './deficiency';
import { failures } from './failures';
import { history } from './history';
import { inspections } from './inspections';
import { layout } from './layout';
import { list } from './list';
import { navigation } from './navigation';
import { photos } from './photos';
import { problems } from './problems';
import { record } from './record';
import { settings } from './settings';
import { signIn } from './signIn';
import { sites } from './sites';
import { sync } from './sync';
import { users } from './users';

export const messages = {
  bay,
  browser,
  capacity,
  changes,
  common,
  damage,
  dashboard,
  deficiency,
  failures,
  history,
  inspections,
  layout,
  list,
  navigation,
  photos,
  problems,
  record,
  settings,
  signIn,
  sites,
  sync,
  users,
};
