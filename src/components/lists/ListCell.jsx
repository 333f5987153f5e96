import {useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. FlashList 2.3 throws "index out of bounds" on a
 * layout event that arrives after `data` shrank (Shopify/flash-list#2291), so this drops the events
 * of an unmounted cell and sends the others to the current `onLayout`.
 */
export default function ListCell({ref, style, onLayout, children}) {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={event => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}
