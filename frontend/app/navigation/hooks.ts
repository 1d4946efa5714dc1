import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootParamList } from './routes';

type AppNavigation = NativeStackNavigationProp<RootParamList>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function useRouteParams<Name extends keyof RootParamList>(): RootParamList[Name] {
  return useRoute<RouteProp<RootParamList, Name>>().params as RootParamList[Name];
}
