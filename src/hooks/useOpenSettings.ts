import {useRootNavigation} from './useRootNavigation';

export function useOpenSettings(): () => void {
  const navigation = useRootNavigation();
  return () => navigation.navigate('Settings');
}
