import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { ScrollView, TextInput, View } from 'react-native';
import { Space } from '../../theme';

interface ErrorTarget {
  frame: View;
  input?: TextInput | null;
}

export const ErrorTargetsContext = createContext<Set<ErrorTarget> | undefined>(
  undefined,
);

/** Offers a field to its screen as a place to go, for as long as it shows an error. */
export function useErrorTarget(
  hasError: boolean,
  input?: RefObject<TextInput | null>,
) {
  const targets = useContext(ErrorTargetsContext);
  const frame = useRef<View>(null);

  useEffect(() => {
    if (hasError && frame.current) {
      const target = { frame: frame.current, input: input?.current };
      targets?.add(target);
      return () => {
        targets?.delete(target);
      };
    }
  }, [hasError, input, targets]);

  return frame;
}

function topOf({ frame }: ErrorTarget, content: View): Promise<number> {
  return new Promise(resolve =>
    frame.measureLayout(content, (_left, top) => resolve(top)),
  );
}

/** Each time `refusals` rises, scrolls to the topmost field with an error and focuses it. */
export function useErrorFocus(refusals: number) {
  const [targets] = useState(() => new Set<ErrorTarget>());
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    const page = content.current;
    if (refusals === 0 || !page) {
      return;
    }
    const candidates = [...targets];
    void Promise.all(candidates.map(target => topOf(target, page))).then(
      tops => {
        const top = Math.min(...tops);
        const first = candidates[tops.indexOf(top)];
        if (first) {
          (first.input ?? first.frame).focus();
          scroller.current?.scrollTo({ y: Math.max(0, top - Space.huge) });
        }
      },
    );
  }, [refusals, targets]);

  return { targets, scroller, content };
}
