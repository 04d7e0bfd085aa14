import { createContext, useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';

const FIELD_MARGIN = 12;

/** `trackField(view)` keeps `view` visible until the function that it returns is called. */
export const FieldTrackerContext = createContext(null);

/**
 * A ScrollView that keeps the focused TextField and its error visible when the keyboard shrinks it.
 * The platforms reveal the input at most, and not the text below it.
 */
export function FormScrollView({ children, ...scrollProps }) {
  const scrollRef = useRef(null);
  const fieldRef = useRef(null);
  const viewportRef = useRef({ offsetY: 0, height: Infinity });

  const revealField = useCallback(() => {
    fieldRef.current?.measureLayout(scrollRef.current.getInnerViewRef(), (x, y, width, height) => {
      const offsetY = Math.min(y, y + height + FIELD_MARGIN - viewportRef.current.height);
      if (offsetY > viewportRef.current.offsetY) scrollRef.current?.scrollTo({ y: offsetY });
    });
  }, []);

  const trackField = useCallback(
    (field) => {
      fieldRef.current = field;
      revealField();
      return () => {
        if (fieldRef.current === field) fieldRef.current = null;
      };
    },
    [revealField],
  );

  function handleLayout({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height;
    revealField();
  }

  function handleScroll({ nativeEvent }) {
    viewportRef.current.offsetY = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      {...scrollProps}
      ref={scrollRef}
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={handleScroll}
    >
      <FieldTrackerContext value={trackField}>{children}</FieldTrackerContext>
    </ScrollView>
  );
}
