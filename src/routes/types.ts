import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ChartParams } from '../screens/Chart';

export type TabParamList = {
  Today: undefined;
  Calendar: undefined;
  Customers: undefined;
  Schedule: undefined;
  Admin: { section: 'setup' | 'rooms' } | undefined;
};

export type TabName = keyof TabParamList;

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  Chart: ChartParams;
};

declare global {
  namespace ReactNavigation {
    // Types useNavigation() in every screen.
    interface RootParamList extends StackParamList {}
  }
}
