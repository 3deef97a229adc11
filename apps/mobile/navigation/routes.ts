import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// Each feature adds its routes and their parameters to these two, with `declare module '@/navigation/routes'`.
export interface StackRoutes {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface TabRoutes {}

// React Navigation needs type aliases, not interfaces.
export type StackParams = { [Name in keyof StackRoutes]: StackRoutes[Name] };
export type TabParams = { [Name in keyof TabRoutes]: TabRoutes[Name] };

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
