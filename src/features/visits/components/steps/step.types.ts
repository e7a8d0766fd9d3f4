import type { DraftSetting } from '../../../../services/database/queries/draft.queries';

export interface StepProps {
  setting: DraftSetting;
  onDrawingChange(isDrawing: boolean): void;
}
