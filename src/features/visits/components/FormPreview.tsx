import { useState } from 'react';
import { Provider } from 'react-redux';
import { configureStore } from '@reduxjs/toolkit';
import {
  versionConsentTexts,
  type ConsentText,
} from '../../../../domain/campaign';
import { newDraft } from '../../../../domain/draft';
import type { FormTemplate } from '../../../../domain/template';
import { draftSlice } from '../draft.slice';
import { ConsentFields } from './steps/ConsentFields';
import { OutcomeFields } from './steps/OutcomeFields';
import { QuestionsStep } from './steps/QuestionsStep';

interface FormPreviewProps {
  form: Pick<FormTemplate, 'questions' | 'outcomeCodes' | 'serviceTiers'> & {
    consentTexts: Omit<ConsentText, 'version'>[];
  };
}

function createPreviewStore(unsaved: FormPreviewProps['form']) {
  const consentTexts = versionConsentTexts(unsaved.consentTexts, []);
  const form = {
    template: { ...unsaved, id: '', campaignId: '', version: 0, consentTexts },
    addressLine: '',
  };
  const draft = newDraft({ taskId: '', startedAt: '' }, form, () => '');
  const store = configureStore({ reducer: { draft: draftSlice.reducer } });
  store.dispatch(draftSlice.actions.opened({ draft, form }));
  return store;
}

/** The wizard's own fields on a throwaway store, for the form as it is when the preview opens. */
export function FormPreview({ form }: FormPreviewProps) {
  const [store] = useState(() => createPreviewStore(form));
  return (
    <Provider store={store}>
      <QuestionsStep />
      <ConsentFields />
      <OutcomeFields />
    </Provider>
  );
}
