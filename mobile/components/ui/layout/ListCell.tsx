import type { Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

type Props = ViewProps & { index: number; ref?: Ref<View> };

/** FlashList throws when a row's size is reported just after the list has shrunk past that row. */
export function ListCell({ index: _index, onLayout, ...view }: Props) {
  function reportSize(event: LayoutChangeEvent) {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!String(error).includes('not enough layouts')) throw error;
    }
  }
  return <View {...view} onLayout={reportSize} />;
}
