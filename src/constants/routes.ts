import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {EntryScope} from '@ledger/entryScope';
import type {DateKey, EntryReference} from '@ledger/types';

export type TabParamList = {
  Calendar: undefined;
  Entries: {scope?: EntryScope} | undefined;
  Totals: undefined;
  Charts: undefined;
  Rankings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Edits the referenced entry, or adds one on `date`. */
  EntryEditor: EntryReference | {date: DateKey};
  Insights: undefined;
  Settings: undefined;
  Venues: undefined;
  Privacy: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
