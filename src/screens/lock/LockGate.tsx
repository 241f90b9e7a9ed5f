import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlaysAllowedContext } from '../../components';
import { areOverlaysHidden, isContentHidden } from '../../domain/lock';
import { useAppStore, useServices } from '../../hooks/useAppRuntime';
import { useHasUnlocked } from '../../hooks/useHasUnlocked';
import { useIsLocked } from '../../hooks/useIsLocked';
import { SplashScreen } from '../startup/SplashScreen';
import { LockScreen } from './LockScreen';
import { PasscodeRemovedDialog } from './PasscodeRemovedDialog';

/** Mounts `children` at the first unlock. Later locks only hide them, so the interrupted screen keeps its state. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const { lifecycle } = useServices();
  const dispatchEvent = useAppStore('lock', state => state.dispatchEvent);
  const isLocked = useIsLocked();
  const isHidden = useAppStore('lock', isContentHidden);
  const areOverlaysAllowed = !useAppStore('lock', areOverlaysHidden);
  const hasNotice = useAppStore('lock', state => state.wasPasscodeRemoved);
  const hasUnlocked = useHasUnlocked();

  useEffect(() => {
    dispatchEvent({ type: lifecycle.getState() });
    return lifecycle.onChange(type => dispatchEvent({ type }));
  }, [lifecycle, dispatchEvent]);

  return (
    <>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {/* iOS presents one modal at a time, so the notice goes first. */}
        <OverlaysAllowedContext value={areOverlaysAllowed && !hasNotice}>
          {hasUnlocked && children}
        </OverlaysAllowedContext>
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          {isLocked ? <LockScreen /> : <SplashScreen />}
        </View>
      )}
      {hasNotice && <PasscodeRemovedDialog />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would destroy the native views with their scroll offsets.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
