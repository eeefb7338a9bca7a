import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Map: undefined;
  Island: undefined;
  Recap: undefined;
  Settings: undefined;
};

export type StackParams = {
  FirstLaunch: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Search: { target: 'destination' | 'start' | 'city' };
  RouteOptions: undefined;
  ActiveWalk: undefined;
  WalkSummary: { walkId: string };
  PlantShop: { plotIndex: number } | undefined;
  Premium: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
