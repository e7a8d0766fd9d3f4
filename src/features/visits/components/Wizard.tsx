import { memo, useState, type ComponentType } from 'react';
import { doorLine } from '../../../../domain/address';
import {
  VISIT_STEPS,
  type VisitStep,
} from '../../../../domain/submitConditions';
import { useTranslation } from '../../../i18n/language';
import type { DraftSetting } from '../../../services/database/queries/draft.queries';
import { ScrollScreen } from '../../../shared/components';
import { StorageWarning } from '../../sync';
import { useWizard } from '../hooks/useWizard';
import { TurnsContext } from '../turns';
import { DeleteDraftButton } from './DeleteDraftButton';
import { SignatureWarning } from './SignatureWarning';
import { StepCircles } from './StepCircles';
import { ArrivalStep } from './steps/ArrivalStep';
import { AttachmentsStep } from './steps/AttachmentsStep';
import { ConsentStep } from './steps/ConsentStep';
import { FollowUpStep } from './steps/FollowUpStep';
import { OutcomeStep } from './steps/OutcomeStep';
import { QuestionsStep } from './steps/QuestionsStep';
import { ReviewStep } from './steps/ReviewStep';
import { SignatureStep } from './steps/SignatureStep';
import type { StepProps } from './steps/step.types';
import { WizardFooter } from './WizardFooter';

const STEPS: Record<VisitStep, ComponentType<StepProps>> = {
  arrival: ArrivalStep,
  questions: QuestionsStep,
  consent: ConsentStep,
  attachments: AttachmentsStep,
  outcome: OutcomeStep,
  followUp: FollowUpStep,
  signature: SignatureStep,
  review: ReviewStep,
};

interface WizardProps {
  setting: DraftSetting;
}

function WizardView({ setting }: WizardProps) {
  const { t } = useTranslation();
  const wizard = useWizard();
  const [isDrawing, setIsDrawing] = useState(false);
  const { step } = wizard;
  const Step = STEPS[step];

  return (
    <ScrollScreen
      title={doorLine(setting.address)}
      subtitle={t('visits.progress', {
        number: VISIT_STEPS.indexOf(step) + 1,
        total: VISIT_STEPS.length,
        name: t(`visits.steps.${step}`),
      })}
      closeLabel={t('visits.close')}
      actions={<DeleteDraftButton />}
      footer={<WizardFooter wizard={wizard} address={setting.address} />}
      lead={
        <>
          <StepCircles />
          <StorageWarning />
        </>
      }
      pageKey={step}
      refusals={wizard.refusals}
      isScrollLocked={isDrawing && step === 'signature'}
    >
      <TurnsContext value={wizard.inTurn}>
        <Step setting={setting} onDrawingChange={setIsDrawing} />
      </TurnsContext>
      <SignatureWarning />
    </ScrollScreen>
  );
}

/** A sync that changes nothing at this door draws nothing again. */
export const Wizard = memo(WizardView);
