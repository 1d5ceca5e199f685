import {
  type ComponentRef,
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

type ViewHandle = ComponentRef<typeof View>;

const InvalidFieldsContext = createContext<Set<ViewHandle> | null>(null);

/** Returns the ref of a field, which the enclosing FormScrollView may scroll to while `isInvalid`. */
export function useFieldRef(isInvalid: boolean): RefObject<ViewHandle | null> {
  const fieldRef = useRef<ViewHandle>(null);
  const invalidFields = use(InvalidFieldsContext);
  useEffect(() => {
    const field = fieldRef.current;
    if (isInvalid && field) {
      invalidFields?.add(field);
      return () => {
        invalidFields?.delete(field);
      };
    }
  }, [invalidFields, isInvalid]);
  return fieldRef;
}

function measureTop(field: ViewHandle, content: ViewHandle): Promise<number> {
  return new Promise(resolve =>
    field.measureLayout(content, (_left, top) => resolve(top)),
  );
}

interface FormScrollViewProps {
  /** Each change scrolls to the topmost field that has an error. */
  submitCount: number;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FormScrollView({
  submitCount,
  contentStyle,
  children,
}: FormScrollViewProps) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewHandle>(null);
  const [invalidFields] = useState(() => new Set<ViewHandle>());

  useEffect(() => {
    const content = contentRef.current;
    if (content && invalidFields.size > 0) {
      Promise.all(
        [...invalidFields].map(field => measureTop(field, content)),
      ).then(tops => scrollRef.current?.scrollTo({ y: Math.min(...tops) }));
    }
  }, [invalidFields, submitCount]);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <InvalidFieldsContext value={invalidFields}>
          {children}
        </InvalidFieldsContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
