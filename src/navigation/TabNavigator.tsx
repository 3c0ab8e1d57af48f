import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ScreenActivitiesProvider } from './ScreenActivitiesProvider';
import { TabBar } from './TabBar';
import { AnalyticsScreen } from '../screens/analytics/AnalyticsScreen';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LogbookScreen } from '../screens/logbook/LogbookScreen';
import { PlannerScreen } from '../screens/planner/PlannerScreen';

function renderActivitiesLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenActivitiesProvider>{children}</ScreenActivitiesProvider>;
}

export const TabNavigator = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false, freezeOnBlur: true },
  screens: {
    Home: { screen: HomeScreen, layout: renderActivitiesLayout },
    Logbook: { screen: LogbookScreen, layout: renderActivitiesLayout },
    Planner: PlannerScreen,
    Analytics: AnalyticsScreen,
    Community: CommunityScreen,
  },
});
