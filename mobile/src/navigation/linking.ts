import { findFocusedRoute, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { taxonIdSchema } from '@spoorbook/contract';
import { z } from 'zod';

import { subscribeToLinks, takeLaunchLink } from '~/platform/incomingLinks';

import type { RootStackParamList } from './routes';

/** A repeated query parameter is parsed as an array, and one without a value as null. */
const routeParamsSchema = z
  .object({ taxonId: taxonIdSchema, entryId: z.string(), jobId: z.string(), pageId: z.string() })
  .partial()
  .optional();

/** Returns undefined for a malformed link, which opens Identify or keeps the current screen. */
const getValidStateFromPath: typeof getStateFromPath = (path, config) => {
  try {
    const state = getStateFromPath(path, config);
    routeParamsSchema.parse(state && findFocusedRoute(state)?.params);
    return state;
  } catch {
    return undefined;
  }
};

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['spoorbook://'],
  getInitialURL: takeLaunchLink,
  subscribe: subscribeToLinks,
  getStateFromPath: getValidStateFromPath,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Identify: 'identify', Explore: 'explore', Dex: 'dex', More: 'more' } },
      About: 'about',
      Ask: 'species/:taxonId/ask',
      Badges: 'badges',
      Crop: 'crop/:photoId',
      Entry: 'entry/:entryId',
      EntryEdit: 'edit-entry',
      FollowCreate: 'species/:taxonId/follow',
      FollowRecords: 'follow/:followId',
      Follows: 'follows',
      Notebook: 'notebook',
      NotebookPage: 'notebook/page',
      Privacy: 'privacy',
      Queue: 'queue',
      Result: 'result/:jobId',
      Settings: 'settings',
      Simulator: 'simulator',
      Species: 'species/:taxonId',
      SpeciesSearch: 'species',
    },
  },
};
