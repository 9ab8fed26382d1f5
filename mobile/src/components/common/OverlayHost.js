// Draws the open layers above its children. They are views of the app's own, not native modals,
// which can freeze iOS when one replaces another, and which the lock cannot cover.
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useSyncExternalStore } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLockState } from '../../hooks/lock/useLockState';
import { takeBackButton } from '../../services/device/backButton';
import { FOCUS_HOLDER, holdFocus, OUT_OF_REACH } from '../../services/device/focus';
import { getLayers, onLayers, topOf } from '../../services/layers';
import { NOTES_TAPS, TapShield } from './TapShield';

/** The page or one layer. Only the one in front can be reached, and it holds the focus. */
function Level({ isInFront, style, ...props }) {
  const view = useRef(null);
  useLayoutEffect(() => (isInFront ? holdFocus(view.current) : undefined), [isInFront]);
  return (
    <View
      ref={view}
      style={[styles.level, style]}
      {...FOCUS_HOLDER}
      {...NOTES_TAPS}
      {...(!isInFront && OUT_OF_REACH)}
      {...props}
    />
  );
}

function Layer({ role, label, content, onClose, isShown, isInFront }) {
  const close = useEffectEvent(() => onClose());
  useEffect(() => (isInFront ? takeBackButton(() => close()) : undefined), [isInFront]);
  return (
    <Level
      role={role}
      aria-label={label}
      aria-modal={isInFront}
      aria-hidden={!isInFront}
      isInFront={isInFront}
      onAccessibilityEscape={() => onClose()}
      style={[StyleSheet.absoluteFill, !isShown && styles.hidden]}
    >
      {content}
    </Level>
  );
}

export function OverlayHost({ children }) {
  const layers = useSyncExternalStore(onLayers, getLayers);
  const { bottom } = useSafeAreaInsets();
  const isLocked = useLockState() === 'locked';
  const top = topOf(layers);
  return (
    <>
      {children && (
        <Level isInFront={!top && !isLocked} style={styles.page}>
          {children}
        </Level>
      )}
      {/* Always mounted: it learns of the keyboard only when that opens, maybe before a sheet does. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[StyleSheet.absoluteFill, styles.passesTouches]}
      >
        <View style={[styles.page, styles.passesTouches]}>
          {layers.map(layer => (
            <Layer key={layer.id} {...layer} isInFront={layer === top && !isLocked} />
          ))}
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  level: { outlineWidth: 0, outlineStyle: 'solid' },
  passesTouches: { pointerEvents: 'box-none' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
