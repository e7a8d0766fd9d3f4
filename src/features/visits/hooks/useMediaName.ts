import type { DeclaredMedia } from '../../../../domain/media';
import { useTranslation } from '../../../i18n/language';

/** A file goes by its own name, and a photo by its place in the list. */
export function useMediaName(): (
  item: DeclaredMedia,
  number: number,
) => string {
  const { t } = useTranslation();
  return ({ name, kind }, number) =>
    name ?? `${t(`terms.mediaKind.${kind}`)} ${number}`;
}
