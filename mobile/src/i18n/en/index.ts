import { ask } from './ask';
import { badges } from './badges';
import { common } from './common';
import { dex } from './dex';
import { explore } from './explore';
import { follows } from './follows';
import { identify } from './identify';
import { map } from './map';
import { more } from './more';
import { notebook } from './notebook';
import { privacy } from './privacy';
import { simulator } from './simulator';
import { species } from './species';
import { system } from './system';

export const en = {
  ask,
  badges,
  common,
  dex,
  explore,
  follows,
  identify,
  map,
  more,
  notebook,
  privacy,
  simulator,
  species,
  system,
};
