import {
  NavigationContainerRefContext,
  NavigationContext,
  NavigationRouteContext,
  PreventRemoveContext,
  useIsFocused,
} from '@react-navigation/native';
import { use } from 'react';
import { useSelector } from 'react-redux';
import { useLayer } from '../../hooks/common/useLayer';
import { IsPausedContext } from '../../hooks/common/useQuery';
import { selectStage } from '../../store/session';

// The content is drawn outside its screen. A context that a screen provides has to be listed here.
const SCREEN_CONTEXTS = [
  NavigationContainerRefContext,
  NavigationContext,
  NavigationRouteContext,
  PreventRemoveContext,
  IsPausedContext,
];

/** Goes in the same render as the stage's screens, so it is never drawn without their user. */
function DuringStage({ stage, children }) {
  return useSelector(selectStage) === stage ? children : null;
}

/** A layer above its screen, for sheets and the picture viewer. It hides while another screen is on top. */
export function Overlay({ label, onClose, children }) {
  let content = <DuringStage stage={useSelector(selectStage)}>{children}</DuringStage>;
  for (const Context of SCREEN_CONTEXTS) {
    content = <Context value={use(Context)}>{content}</Context>;
  }
  useLayer({ role: 'dialog', label, content, onClose, isShown: useIsFocused() });
  return null;
}
