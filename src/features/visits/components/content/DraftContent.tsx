import { selectSubmission, selectTemplate } from '../../draft.selectors';
import { useDraftSelector } from '../../hooks/useDraft';
import { VisitContent } from './VisitContent';

export function DraftContent() {
  const visit = useDraftSelector(selectSubmission);
  const template = useDraftSelector(selectTemplate);
  return <VisitContent visit={visit} template={template} />;
}
