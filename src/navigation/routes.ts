import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { BrowseFilters } from '../domain/browseCriteria';
import type { EntryType } from '../domain/entry/entry';

/** Replaces Browse's search and filters. */
export type BrowsePreset =
  { kind: 'calendar' } | { kind: 'filtered'; filters: Partial<BrowseFilters> };

export type TabParams = {
  Home: undefined;
  Browse: { preset?: BrowsePreset } | undefined;
  Insights: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  EntryTypePicker: undefined;
  Editor: {
    type: EntryType;
    /** The entry to edit. Absent for a new entry. */
    entryId?: string;
    /** The entry that a new one repeats. */
    sourceEntryId?: string;
    shouldResumeDraft?: boolean;
  };
  EntryDetail: { entryId: string };
  Review: {
    entryId: string;
    followUpId?: string;
    reviewId?: string;
    shouldResumeDraft?: boolean;
  };
  /** Records a voice note and attaches it to a saved entry. */
  VoiceRecorder: { entryId: string; shouldResumeDraft?: boolean };
  Settings: undefined;
  Premium: undefined;
  Backup: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type StackNavigation = NativeStackNavigationProp<StackParams>;

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;
