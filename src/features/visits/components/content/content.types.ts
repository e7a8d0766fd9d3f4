import type { FormTemplate } from '../../../../../domain/template';
import type { Submission, Visit } from '../../../../../domain/visit';

export interface Compared {
  /** A stored `Visit` is a submission too. */
  visit: Submission & Pick<Visit, 'withdrawals' | 'erasedAt'>;
  /** The visit that was returned. Whatever differs from it is marked. */
  previous?: Submission;
}

export interface VisitContentProps extends Compared {
  template: FormTemplate;
}
