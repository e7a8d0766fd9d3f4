import { useTranslation } from '../../../i18n/language';
import type { CampaignWithForm } from '../../../services/database/queries/campaign.queries';
import {
  ActionBar,
  Banner,
  Button,
  ScrollScreen,
  Sheet,
} from '../../../shared/components';
import { FormPreview } from '../../visits';
import { useCampaignEditor } from '../hooks/useCampaignEditor';
import { BasicsSection } from './BasicsSection';
import { ConsentsSection } from './ConsentsSection';
import { OutcomesSection } from './OutcomesSection';
import { QuestionsSection } from './QuestionsSection';
import { StatusCard } from './StatusCard';

interface CampaignFormProps {
  source?: CampaignWithForm;
  isNew: boolean;
}

export function CampaignForm({ source, isNew }: CampaignFormProps) {
  const { t } = useTranslation();
  const editor = useCampaignEditor(source, isNew);
  const stored = isNew ? undefined : source?.campaign;

  return (
    <ScrollScreen
      title={t(stored ? 'campaigns.edit' : 'campaigns.new')}
      subtitle={
        stored && t('campaigns.version', { version: stored.templateVersion })
      }
      refusals={editor.refusals}
      hasUnsavedChanges={editor.hasUnsavedChanges}
      footer={
        <>
          <Banner tone="danger" message={editor.save.error} />
          <ActionBar>
            <Button
              isMain
              kind="outline"
              label={t('campaigns.preview')}
              onPress={editor.openPreview}
            />
            <Button
              isMain
              label={t('common.save')}
              isBusy={editor.save.isBusy}
              onPress={editor.save.run}
            />
          </ActionBar>
        </>
      }
    >
      {stored && <StatusCard campaign={stored} onDeleted={editor.leave} />}
      <BasicsSection editor={editor} />
      <QuestionsSection editor={editor} />
      <ConsentsSection editor={editor} />
      <OutcomesSection editor={editor} />
      {editor.preview && (
        <Sheet title={t('campaigns.preview')} onClose={editor.closePreview}>
          <FormPreview form={editor.preview} />
        </Sheet>
      )}
    </ScrollScreen>
  );
}
