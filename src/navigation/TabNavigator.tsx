import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from './TabBar';
import { AnalyticsScreen } from '../screens/analytics/AnalyticsScreen';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LogbookScreen } from '../screens/logbook/LogbookScreen';
import { PlannerScreen } from '../screens/planner/PlannerScreen';

export const TabNavigator = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false, freezeOnBlur: true },
  screens: {
    Home: HomeScreen,
    Logbook: LogbookScreen,
    Planner: PlannerScreen,
    Analytics: AnalyticsScreen,
    Community: CommunityScreen,
  },
});
