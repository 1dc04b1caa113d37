import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Minute } from '../transit/clock';
import type { Route } from '../transit/planner';

export type TabParams = {
  Plan: undefined;
  Timetable: undefined;
  Map: undefined;
  Saved: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RouteResult: Route & { at: Minute };
  /** Without a time, it shows departures from now. With a line and a direction, it opens filtered to them. */
  StationTimetable: { stationId: string; at?: Minute; lineId?: string; direction?: string };
  Nearest: undefined;
  Settings: undefined;
  Feedback: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
