import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { SheetHost } from '../components/Sheet/SheetHost';
import { Toasts } from '../components/Toasts';
import { useColors } from '../hooks/useTheme';
import type { TabName, TabRoutes } from '../types/routes';
import { IncomingLinks } from './IncomingLinks';
import { TabBar } from './TabBar';
import { TAB_ROOTS, TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

const tabs = (
  <Tabs.Navigator tabBar={tabBar} screenOptions={{ headerShown: false }}>
    {(Object.keys(TAB_ROOTS) as TabName[]).map(name => (
      // An open project is a place to come back to; the other tabs open on their own screen.
      <Tabs.Screen
        key={name}
        name={name}
        component={TabStack}
        options={{ popToTopOnBlur: name !== 'Projects' }}
      />
    ))}
  </Tabs.Navigator>
);

export function AppNavigator(): ReactElement {
  const { page } = useColors();
  const [isReady, setReady] = useState(false);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: page },
    }),
    [page],
  );

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <SheetHost>
        {tabs}
        {isReady && <IncomingLinks />}
        <Toasts />
      </SheetHost>
    </NavigationContainer>
  );
}
