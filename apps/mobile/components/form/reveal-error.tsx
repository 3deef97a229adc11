import { createContext, use, useEffect, useRef, useState, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

/** An error stands under its field, so this much of what is above it is shown too. */
const ROOM_ABOVE = 160;
/** Long enough for the errors of a refused form to be drawn. */
const DRAWING_TIME = 80;

type Errors = Set<RefObject<View | null>>;

const ShownErrors = createContext<Errors | null>(null);
const revealers = new Set<() => Promise<void>>();

const measure = (view: Pick<View, 'measureInWindow'>) =>
  new Promise<{ top: number; bottom: number }>((resolve) =>
    view.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height })),
  );

/** Scrolls to the first field with an error, if that is off screen. Call it when a form is refused. */
export function revealFirstError() {
  setTimeout(() => revealers.forEach((reveal) => void reveal()), DRAWING_TIME);
}

/** Gives the ref for the view that shows an error. */
export function useRevealableError(isShown: boolean) {
  const errors = use(ShownErrors);
  const ref = useRef<View>(null);
  useEffect(() => {
    if (!isShown) return;
    errors?.add(ref);
    return () => void errors?.delete(ref);
  }, [errors, isShown]);
  return ref;
}

/** A `ScrollView` in which `revealFirstError` works. */
export function FormScrollView(props: ScrollViewProps) {
  const [errors] = useState<Errors>(() => new Set());
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);

  useEffect(() => {
    async function reveal() {
      const views = [...errors].flatMap(({ current }) => current ?? []);
      const frame = views.length > 0 && scroller.current?.getNativeScrollRef();
      if (!frame) return;
      const [visible, ...boxes] = await Promise.all([measure(frame), ...views.map(measure)]);
      const first = boxes.reduce((highest, box) => (box.top < highest.top ? box : highest));
      if (first.top >= visible.top && first.bottom <= visible.bottom) return;
      const room = Math.min(ROOM_ABOVE, (visible.bottom - visible.top) / 2);
      scroller.current?.scrollTo({ y: Math.max(0, offset.current + first.top - visible.top - room) });
    }
    revealers.add(reveal);
    return () => void revealers.delete(reveal);
  }, [errors]);

  return (
    <ShownErrors value={errors}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        {...props}
      />
    </ShownErrors>
  );
}
