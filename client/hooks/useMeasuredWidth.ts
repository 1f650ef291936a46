import { useLayoutEffect, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

interface MeasuredWidth {
  /** 0 until the view is measured, which is before its first paint. */
  width: number;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** `onLayout` alone fires after the first paint, so content sized by it would flash empty. */
export function useMeasuredWidth(viewRef: RefObject<View | null>): MeasuredWidth {
  const [width, setWidth] = useState(0);

  useLayoutEffect(() => {
    if (viewRef.current) setWidth(Math.round(viewRef.current.getBoundingClientRect().width));
  }, [viewRef]);

  return { width, handleLayout: (event) => setWidth(Math.round(event.nativeEvent.layout.width)) };
}
