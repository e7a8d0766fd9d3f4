import type { Route } from '../../shared/routes';
import { VisitWizardScreen } from './screens/VisitWizardScreen';

export { ConsentEntry } from './components/content/ConsentEntry';
export { VisitContent } from './components/content/VisitContent';
export { ErasedBanner } from './components/ErasedBanner';
export { FormPreview } from './components/FormPreview';
export { OfficeDecisionBanner } from './components/OfficeDecisionBanner';
export { draftSlice } from './draft.slice';
export { useDeleteDraft } from './hooks/useDeleteDraft';
export { useStartVisit } from './hooks/useStartVisit';

export const visitRoutes: Route[] = [
  {
    name: 'VisitWizard',
    path: 'tasks/:taskId/visit',
    screen: VisitWizardScreen,
    audience: ['agent'],
  },
];
