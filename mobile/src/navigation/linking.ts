import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['spoorbook://'],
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
