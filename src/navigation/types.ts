import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Minute } from '../transit/clock';
import type { Journey } from '../transit/journey';
import type { Query } from '../transit/query';

export type TabParams = {
  Plan: undefined;
  Timetable: undefined;
  Map: undefined;
  Saved: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RouteResult: {
    query: Query;
    /** Without one, it opens on the query's own. */
    journey?: Journey;
    /** Where the rider is bound, beyond the station. */
    placeName?: string;
    /** The minute and the dataset of asking. A result that was drawn ahead at others is drawn afresh. */
    stamp?: string;
  };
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
