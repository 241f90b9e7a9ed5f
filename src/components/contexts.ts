import { createContext } from 'react';
import type { Hemisphere } from '../domain/settings';

/** Plays the light haptic that accompanies a press. */
export const PressFeedbackContext = createContext<() => void>(() => {});

export const HemisphereContext = createContext<Hemisphere>('northern');

/** False while the journal is locked or the owning screen is covered. Native modals draw above every view, so they read this. */
export const OverlaysAllowedContext = createContext(true);
