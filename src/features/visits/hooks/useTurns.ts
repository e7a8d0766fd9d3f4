import { createContext, useState } from 'react';

export type InTurn = (job: () => unknown) => Promise<unknown>;

/** Absent in a preview, which keeps no files. */
export const TurnsContext = createContext<InTurn | undefined>(undefined);

/** Runs jobs in order, so that Next and Submit wait for a photo or a stroke that is being stored. */
export function useTurns(): InTurn {
  const [inTurn] = useState((): InTurn => {
    let last: Promise<unknown> = Promise.resolve();
    return job => (last = last.then(job, job));
  });
  return inTurn;
}
