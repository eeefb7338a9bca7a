import { common } from './common';
import { firstLaunch } from './firstLaunch';
import { island } from './island';
import { map } from './map';
import { premium } from './premium';
import { recap } from './recap';
import { routes } from './routes';
import { search } from './search';
import { settings } from './settings';
import { shop } from './shop';
import { species } from './species';
import { walk } from './walk';

export const en = {
  common,
  firstLaunch,
  search,
  map,
  routes,
  walk,
  island,
  shop,
  species,
  recap,
  settings,
  premium,
};
