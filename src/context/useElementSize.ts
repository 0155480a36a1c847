import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** `size` is null until the first layout. A hidden element keeps its last size. */
export function useElementSize() {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({nativeEvent: {layout}}: LayoutChangeEvent) => {
    const {width, height} = layout;
    if (width > 0) {
      setSize(current =>
        current?.width === width && current.height === height ? current : {width, height},
      );
    }
  }, []);
  return {size, onLayout};
}
