import {useNavigation} from '@react-navigation/native';
import type {RootNavigation} from '@constants/routes';

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
