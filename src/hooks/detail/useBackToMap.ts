import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that closes every stacked screen and shows the Map tab. */
export function useBackToMap(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map' }));
}
