import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { renderScreenLayout } from '../components/navigation/renderScreenLayout';
import { useControllers } from '../hooks/useControllers';
import { ActiveWalkScreen } from '../screens/ActiveWalkScreen';
import { FirstLaunchScreen } from '../screens/FirstLaunchScreen';
import { PlantShopScreen } from '../screens/PlantShopScreen';
import { PremiumScreen } from '../screens/PremiumScreen';
import { RouteOptionsScreen } from '../screens/RouteOptionsScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { WalkSummaryScreen } from '../screens/WalkSummaryScreen';
import { useTheme } from '../styles/theme';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

function useNavigationTheme() {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );
}

export function RootNavigator() {
  const { settings } = useControllers();
  const hasCompletedFirstLaunch = useStore(
    settings.store,
    state => state.hasCompletedFirstLaunch,
  );
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        {hasCompletedFirstLaunch ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="Search"
              component={SearchScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen
              name="RouteOptions"
              component={RouteOptionsScreen}
              options={{ animation: 'fade', gestureEnabled: false }}
            />
            <Stack.Screen
              name="ActiveWalk"
              component={ActiveWalkScreen}
              options={{ animation: 'fade', gestureEnabled: false }}
            />
            <Stack.Screen name="WalkSummary" component={WalkSummaryScreen} />
            <Stack.Screen name="PlantShop" component={PlantShopScreen} />
            <Stack.Screen
              name="Premium"
              component={PremiumScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
          </>
        ) : (
          <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
