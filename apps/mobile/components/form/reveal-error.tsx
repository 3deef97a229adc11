import { createContext, use, useEffect, useRef, useState, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

/** An error stands under its field, so this much of what is above it is shown too. */
const ROOM_ABOVE = 160;
/** Long enough for the errors of a refused form to be drawn. */
const DRAWING_TIME = 80;

type Place = RefObject<View | null>;

interface ScrollingForm {
  errors: Set<Place>;
  /** Scrolls to the highest of these, if that is off screen. */
  reveal: (places: Place[]) => Promise<void>;
}

const Form = createContext<ScrollingForm | null>(null);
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
  const errors = use(Form)?.errors;
  const ref = useRef<View>(null);
  useEffect(() => {
    if (!isShown) return;
    errors?.add(ref);
    return () => void errors?.delete(ref);
  }, [errors, isShown]);
  return ref;
}

/** Gives the props for the part of a form that the member came for, which is scrolled to once it is laid out. */
export function useRevealedPart(isWanted: boolean) {
  const form = use(Form);
  const ref = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  useEffect(() => {
    if (!isLaidOut) return;
    const timer = setTimeout(() => void form?.reveal([ref]), DRAWING_TIME);
    return () => clearTimeout(timer);
  }, [form, isLaidOut]);
  return isWanted ? { ref, onLayout: () => setIsLaidOut(true) } : {};
}

/** A `ScrollView` in which `revealFirstError` and `useRevealedPart` work. */
export function FormScrollView(props: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [form] = useState<ScrollingForm>(() => ({
    errors: new Set(),
    async reveal(places) {
      const views = places.flatMap(({ current }) => current ?? []);
      const frame = views.length > 0 && scroller.current?.getNativeScrollRef();
      if (!frame) return;
      const [visible, ...boxes] = await Promise.all([measure(frame), ...views.map(measure)]);
      const first = boxes.reduce((highest, box) => (box.top < highest.top ? box : highest));
      if (first.top >= visible.top && first.bottom <= visible.bottom) return;
      const room = Math.min(ROOM_ABOVE, (visible.bottom - visible.top) / 2);
      scroller.current?.scrollTo({ y: Math.max(0, offset.current + first.top - visible.top - room) });
    },
  }));

  useEffect(() => {
    const revealErrors = () => form.reveal([...form.errors]);
    revealers.add(revealErrors);
    return () => void revealers.delete(revealErrors);
  }, [form]);

  return (
    <Form value={form}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        {...props}
      />
    </Form>
  );
}
