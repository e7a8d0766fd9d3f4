import type { FormTemplate } from '../../../../../domain/template';
import type { Submission } from '../../../../../domain/visit';

export interface Compared {
  /** A stored `Visit` is a submission too. */
  visit: Submission;
  /** The visit that was returned. Whatever differs from it is marked. */
  previous?: Submission;
}

export interface VisitContentProps extends Compared {
  template: FormTemplate;
}
