import { NoVisitButton } from '../NoVisitButton';
import { ConsentFields } from './ConsentFields';

export function ConsentStep() {
  return (
    <>
      <ConsentFields />
      <NoVisitButton />
    </>
  );
}
