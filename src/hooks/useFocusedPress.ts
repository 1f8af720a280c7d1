import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';

/**
 * Returns a handler that calls `onPress` only while its screen is on top of the stack, so that a
 * double tap or a second finger cannot navigate twice.
 */
export function useFocusedPress(onPress: () => void): () => void {
  // Undefined on the launch error screens, which are outside the navigator.
  const navigation = useContext(NavigationContext);
  return () => {
    if (navigation === undefined || navigation.isFocused()) {
      onPress();
    }
  };
}
