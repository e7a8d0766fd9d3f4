import { createContext } from 'react';
import type { Lock } from '../../services/lock';

/**
 * The wizard's jobs take turns, so that Next and Submit wait for a photo or a stroke that is being
 * stored. Absent in a preview, which keeps no files.
 */
export const TurnsContext = createContext<Lock | undefined>(undefined);
