import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { placeToasts } from '../../services/feedback';

/** Returns the `onLayout` of the view under a screen's header, whose height varies with its text. */
export function useToastsUnderHeader() {
  const navigation = useNavigation();
  const top = useRef(0);
  const place = useCallback(() => {
    if (top.current > 0 && navigation.isFocused()) placeToasts(top.current);
  }, [navigation]);
  useFocusEffect(place);

  return ({ nativeEvent }) => {
    top.current = nativeEvent.layout.y || top.current;
    place();
  };
}
