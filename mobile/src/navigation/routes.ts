import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Identify: undefined;
  Explore: undefined;
  Dex: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  About: undefined;
  Ask: { taxonId: string };
  Badges: undefined;
  Crop: { photoId: string };
  Entry: { entryId: string };
  /**
   * With `entryId`, edits that Entry. Otherwise creates one: from the Job `jobId` if given, and
   * with the cached taxon `taxonId` if given.
   */
  EntryEdit: { entryId?: string; jobId?: string; taxonId?: string } | undefined;
  FollowCreate: { taxonId: string };
  FollowRecords: { followId: string };
  Follows: undefined;
  Notebook: undefined;
  /** With `pageId`, edits that page. Otherwise creates one, linked to `entryId` if given. */
  NotebookPage: { pageId?: string; entryId?: string } | undefined;
  Privacy: undefined;
  Queue: undefined;
  Result: { jobId: string };
  Settings: undefined;
  Simulator: undefined;
  Species: { taxonId: string };
  SpeciesSearch: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}
