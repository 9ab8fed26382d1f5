import { Dimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { settingsChanged } from '../../store/settings';

// On a shorter screen the summary would crowd the messages out, so it starts folded.
export const ROOMY_HEIGHT = 700;

/** Whether the patient's summary is folded. The device remembers the choice. */
export function useContextFold() {
  const dispatch = useDispatch();
  const isFolded = useSelector(
    ({ settings }) => settings.isContextFolded ?? Dimensions.get('window').height < ROOMY_HEIGHT,
  );
  return { isFolded, toggle: () => dispatch(settingsChanged({ isContextFolded: !isFolded })) };
}
