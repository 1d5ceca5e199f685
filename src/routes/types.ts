import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Today: undefined;
  Calendar: undefined;
  Customers: undefined;
  Schedule: undefined;
  Admin: undefined;
};

export type TabName = keyof TabParamList;

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  Chart: { customerId: string };
};

declare global {
  namespace ReactNavigation {
    // Types useNavigation() in every screen.
    interface RootParamList extends StackParamList {}
  }
}
