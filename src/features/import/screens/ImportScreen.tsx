import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../i18n/language';
import {
  ActionBar,
  Banner,
  Button,
  Card,
  Columns,
  EmptyState,
  Figure,
  SaveProgress,
  ScrollScreen,
  Section,
  SkeletonRows,
} from '../../../shared/components';
import { useGoBack } from '../../../shared/hooks';
import { SendProgress } from '../../sync';
import { ColumnPicker } from '../components/ColumnPicker';
import { ProblemList } from '../components/ProblemList';
import { describeFileFault } from '../faultText.utils';
import { useImport } from '../hooks/useImport';

const COUNTS = [
  'newAddresses',
  'newCustomers',
  'knownAddresses',
  'knownCustomers',
] as const;

export function ImportScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { preview, progress, pick, placeColumns, save, saveProblems } =
    useImport();
  const {
    fileName,
    fault,
    columns,
    plan,
    problems = [],
    isSaved,
  } = preview ?? {};
  const hasRows = plan !== undefined && plan.addressIds.length > 0;

  const actions = isSaved ? (
    <ActionBar>
      <Button isMain kind="outline" label={t('common.done')} onPress={goBack} />
      <Button
        isMain
        label={t('importing.handOut')}
        onPress={() =>
          navigation.dispatch(
            StackActions.replace('HandOut', { source: 'import' }),
          )
        }
      />
    </ActionBar>
  ) : (
    <ActionBar>
      <Button
        isMain
        kind={hasRows ? 'outline' : 'primary'}
        label={t(preview ? 'importing.chooseAnother' : 'importing.choose')}
        isBusy={pick.isBusy}
        onPress={pick.run}
      />
      {hasRows && (
        <Button
          isMain
          kind="confirm"
          label={t(
            problems.length > 0 ? 'importing.saveGood' : 'importing.save',
          )}
          onPress={save.run}
        />
      )}
    </ActionBar>
  );

  return (
    <ScrollScreen
      title={t('addresses.import')}
      subtitle={fileName}
      pageKey={String(isSaved)}
      footer={
        <>
          <Banner
            tone="danger"
            message={
              save.error ??
              pick.error ??
              placeColumns.error ??
              saveProblems.error
            }
          />
          {save.isBusy ? (
            <SaveProgress label={t('importing.saving')} fraction={progress} />
          ) : (
            actions
          )}
        </>
      }
    >
      {!preview && (
        <Card>
          <EmptyState
            icon="file-delimited-outline"
            title={t('importing.intro.title')}
            hint={t('importing.intro.hint')}
          />
        </Card>
      )}
      {preview && !fault && !plan && pick.isBusy && <SkeletonRows />}
      {fault && <Banner tone="danger" message={describeFileFault(fault, t)} />}
      {isSaved && plan && (
        <SendProgress
          title={t('importing.saved')}
          total={plan.intents.length}
        />
      )}
      {columns && !isSaved && (
        <ColumnPicker {...columns} onChange={placeColumns.run} />
      )}
      {plan && (
        <Section title={t(isSaved ? 'importing.result' : 'importing.preview')}>
          <Columns narrowest={130}>
            {COUNTS.map(name => (
              <Figure
                key={name}
                label={t(`importing.counts.${name}`)}
                value={plan.counts[name]}
              />
            ))}
          </Columns>
        </Section>
      )}
      {problems.length > 0 && (
        <ProblemList problems={problems} onSave={saveProblems.run} />
      )}
    </ScrollScreen>
  );
}
