import { useTranslation } from 'react-i18next';
import type { DeclaredMedia } from '../../../../domain/media';

/** A file goes by its own name, and a photo by its place in the list. */
export function useMediaName(): (
  item: DeclaredMedia,
  number: number,
) => string {
  const { t } = useTranslation();
  return ({ name, kind }, number) =>
    name ?? `${t(`terms.mediaKind.${kind}`)} ${number}`;
}
