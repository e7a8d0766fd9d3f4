import type { TFunction } from 'i18next';
import { DAY, MINUTE } from '../../../domain/time';
import {
  fileTally,
  metresFromDoor,
  type VisitFlag,
} from '../../../domain/visitFlags';
import type { VisitRow } from '../../services/database/queries/review.queries';

const HOUR = 60 * MINUTE;

function lengthOfTime(milliseconds: number, t: TFunction): string {
  const units = [
    ['days', DAY],
    ['hours', HOUR],
  ] as const;
  const [unit, size] = units.find(([, each]) => milliseconds >= 2 * each) ?? [
    'minutes' as const,
    MINUTE,
  ];
  return t(`review.flags.${unit}`, { amount: Math.round(milliseconds / size) });
}

/** Each mark's short name, and what it means for this visit. */
export const FLAG_WORDS: Record<
  VisitFlag,
  (row: VisitRow, t: TFunction) => { title: string; message: string }
> = {
  late: ({ visit }, t) => ({
    title: t('review.flags.late'),
    message: visit.late ? t(`review.flags.lateBecause.${visit.late}`) : '',
  }),
  withdrawn: (_row, t) => ({
    title: t('privacy.withdrawal.flag'),
    message: t('privacy.withdrawal.flagMessage'),
  }),
  filesMissing({ visit }, t) {
    const files = fileTally(visit);
    return {
      title:
        files.received < files.count
          ? t('review.files', files)
          : t('review.flags.noSignature'),
      message: t('review.flags.filesFollow'),
    };
  },
  farAway: ({ visit, address }, t) => ({
    title: t('review.flags.farAway'),
    message: t('review.flags.distance', {
      metres: Math.round(metresFromDoor(visit, address) ?? 0),
    }),
  }),
  wrongClock: ({ visit: { clockOffsetMs = 0 } }, t) => ({
    title: t('review.flags.wrongClock'),
    message: t(`review.flags.${clockOffsetMs > 0 ? 'slow' : 'fast'}`, {
      time: lengthOfTime(Math.abs(clockOffsetMs), t),
    }),
  }),
};
