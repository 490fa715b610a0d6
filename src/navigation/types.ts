import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EntryKind } from '../domain/visit/records';

export type TabParamList = {
  Visits: undefined;
  Venues: undefined;
  Sync: undefined;
  Settings: undefined;
};

export type RootParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Privacy: undefined;
  DayReport: undefined;
  HandOver: { dayReportId: string };
  HandOverList: undefined;
  VenueDetail: { venueId: string };
  Visit: { visitId: string };
  Scanner: { visitId: string };
  MeterEntry: { visitId: string; machineId: string };
  VisitEntry: { visitId: string; entryKind: EntryKind; recordId?: string; fixedBreakdownId?: string };
  PhotoViewer: { photoId: string; caption: string };
  TotalCount: { visitId: string };
  Receipt: { visitId: string };
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>;

export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}
