import { NoVisitButton } from '../NoVisitButton';
import { ConsentFields } from './ConsentFields';
import type { StepProps } from './step.types';

export function ConsentStep({ setting }: StepProps) {
  return (
    <>
      <ConsentFields />
      <NoVisitButton address={setting.address} />
    </>
  );
}
