import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ErrorBoundary } from '../components/common';
import { FeedbackScreen } from '../features/feedback';
import { MapScreen } from '../features/map';
import { NearestScreen } from '../features/nearest';
import { PlanScreen } from '../features/plan';
import { RouteScreen } from '../features/route';
import { SavedScreen } from '../features/saved';
import { AboutScreen, SettingsScreen } from '../features/settings';
import { StationTimetableScreen, TimetableScreen } from '../features/timetable';
import { TabBar } from './TabBar';
import type { StackParams, TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

const drawTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
/** A tab that fails leaves the others, and Settings through them, within reach. */
const guarded = ({ children }: { children: ReactNode }) => <ErrorBoundary>{children}</ErrorBoundary>;

function Tabs() {
  return (
    <Tab.Navigator tabBar={drawTabBar} screenLayout={guarded} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Timetable" component={TimetableScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  const still = useReducedMotion();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: still ? 'none' : 'default' }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="RouteResult" component={RouteScreen} />
      <Stack.Screen name="StationTimetable" component={StationTimetableScreen} />
      <Stack.Screen name="Nearest" component={NearestScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      {/* It rises like a modal, but a native one would cover the toasts on iOS. */}
      <Stack.Screen
        name="Feedback"
        component={FeedbackScreen}
        options={{ animation: still ? 'none' : 'slide_from_bottom' }}
      />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
