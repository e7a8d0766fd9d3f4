import { useSelector } from 'react-redux';
import { chooseLocale, LANGUAGE_SETTING } from '../../../i18n';
import { useTranslation } from '../../../i18n/language';
import {
  useAccount,
  useAction,
  useConfirm,
  useServices,
} from '../../../shared/hooks';
import { selectSession } from '../session.slice';

const KINDS_OF_WORK = ['drafts', 'pending', 'failed'] as const;

export function useAccountSettings() {
  const { t, i18n } = useTranslation();
  const { session, device } = useServices();
  const { user } = useAccount();
  const { remembered } = useSelector(selectSession);
  const confirm = useConfirm();

  const chooseLanguage = useAction(async (chosen: string) => {
    await i18n.changeLanguage(chooseLocale(device.languages, chosen));
    await device.settings.setItem(LANGUAGE_SETTING, chosen);
  });

  const signOut = useAction(async () => {
    const unsent = await session.flush();
    const losses = KINDS_OF_WORK.filter(kind => unsent[kind] > 0).map(
      kind => `• ${t(`session.signOut.${kind}`, { count: unsent[kind] })}`,
    );
    const mayWipe =
      losses.length === 0 ||
      (await confirm({
        title: t('session.signOut.title'),
        message: t('session.signOut.message', { losses: losses.join('\n') }),
        confirmLabel: t('session.signOut.confirm'),
        cancelLabel: t('session.signOut.stay'),
        kind: 'danger',
      }));
    if (mayWipe) {
      await session.signOut();
    }
  });

  return {
    user,
    remembered,
    language: i18n.resolvedLanguage,
    chooseLanguage,
    signOut,
  };
}
