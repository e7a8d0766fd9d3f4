export { ATTEMPT_ICONS } from './attempt.utils';
export { AttemptSheet } from './components/AttemptSheet';
export { DoNotContactBanner } from './components/DoNotContactBanner';
export { DoNotContactChip } from './components/DoNotContactChip';
export { TriesChips } from './components/TriesChips';
export {
  useAttempts,
  type AttemptedDoor,
  type Knock,
} from './hooks/useAttempts';
