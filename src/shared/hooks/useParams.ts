import { useRoute } from '@react-navigation/native';
import type { StackParams, TabParams } from '../routes';

type Params = StackParams & TabParams;

/** The open screen's parameters. They may come from a URL, so each is text. */
export function useParams<Name extends keyof Params>(): NonNullable<
  Params[Name]
> {
  return (useRoute().params ?? {}) as NonNullable<Params[Name]>;
}
