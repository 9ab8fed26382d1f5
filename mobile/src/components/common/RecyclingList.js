// FlashList, made safe for data that shrinks. It has two ways of asking for a row that has gone.
import { FlashList, useFlashListContext } from '@shopify/flash-list';
import { useRef } from 'react';
import { View } from 'react-native';

/** A row's size is reported some time after it was measured (Shopify/flash-list#2291). */
function Cell({ index, onLayout, ...props }) {
  const list = useFlashListContext();
  return <View {...props} onLayout={event => list.getRef()?.getLayout(index) && onLayout(event)} />;
}

export function RecyclingList({ ref, ...props }) {
  const ownRef = useRef(null);
  const list = ref ?? ownRef;

  // Recycling can leave a spare row past the new end (Shopify/flash-list#2440). This pauses it for
  // one render. It pauses holding the scroll position too, so a list that needs that goes without.
  const isShrinking = props.data.length < list.current?.props.data.length;
  if (isShrinking && props.maintainVisibleContentPosition?.disabled) {
    list.current.prepareForLayoutAnimationRender();
  }

  return <FlashList ref={list} CellRendererComponent={Cell} {...props} />;
}
