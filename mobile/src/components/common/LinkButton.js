import { useNavigation } from '@react-navigation/native';
import { Button } from './Button';

/** A button that opens the screen `to`. */
export function LinkButton({ to, params, ...button }) {
  const navigation = useNavigation();
  return <Button {...button} onPress={() => navigation.navigate(to, params)} />;
}
