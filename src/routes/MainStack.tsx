import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartMaintenance, ChartScreen } from '../screens/Chart';
import { useLayout } from '../styles';
import { MainTabs } from './MainTabs';
import { NavigationBar } from './NavigationBar';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

/** Keeps the navigation bar in view around a chart, which opens above any tab. */
function ChartFrame({ children }: { children: ReactNode }) {
  const { isWide } = useLayout();
  return (
    <View style={[styles.frame, isWide && styles.withRail]}>
      {children}
      <NavigationBar activeTab="Customers" />
    </View>
  );
}

function renderChartFrame({ children }: { children: ReactNode }) {
  return <ChartFrame>{children}</ChartFrame>;
}

export function MainStack() {
  return (
    <>
      <ChartMaintenance />
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: 'fade',
          animationDuration: 150,
        }}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen
          name="Chart"
          component={ChartScreen}
          layout={renderChartFrame}
          getId={({ params }) => params.customerId}
        />
      </Stack.Navigator>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  withRail: { flexDirection: 'row-reverse' },
});
