import { useEffect, useEffectEvent, useState } from 'react';
import {
  isImage,
  type DeclaredMedia,
  type Media,
} from '../../../../domain/media';
import { useAccount, useDevice } from '../../../shared/hooks';

/** A draft's file, or a visit's, which may still be on its way to the office. */
export type ShownMedia = DeclaredMedia & Partial<Pick<Media, 'uploadState'>>;

interface MediaSource {
  state: 'loading' | 'ready' | 'awaited' | 'failed';
  uri?: string;
}

/** Finds an image to show. A document is fetched only when it is opened. */
export function useMediaUri(item: ShownMedia) {
  const { media } = useAccount();
  const { files } = useDevice();
  const [source, setSource] = useState<MediaSource>({ state: 'loading' });
  const [round, setRound] = useState(0);

  const find = useEffectEvent(async (): Promise<MediaSource> => {
    if (item.uploadState === 'Pending') {
      const uri = await files.uriOf(media.pathOf(item.id));
      return { state: uri ? 'ready' : 'awaited', uri };
    }
    return {
      state: 'ready',
      uri: isImage(item) ? await media.load(item) : undefined,
    };
  });

  useEffect(() => {
    let isCurrent = true;
    void find()
      .catch((): MediaSource => ({ state: 'failed' }))
      .then(found => isCurrent && setSource(found));
    return () => {
      isCurrent = false;
    };
  }, [item.id, item.uploadState, round]);

  return { ...source, retry: () => setRound(count => count + 1) };
}
