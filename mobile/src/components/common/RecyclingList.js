// FlashList, made safe for data that shrinks. It has two ways of asking for a row that has gone.
import { FlashList, useFlashListContext } from '@shopify/flash-list';
import { Component } from 'react';
import { View } from 'react-native';

const ROW_IS_GONE = 'index out of bounds, not enough layouts';

/** A row's size is reported some time after it was measured (Shopify/flash-list#2291). */
function Cell({ index, onLayout, ...props }) {
  const list = useFlashListContext();
  return <View {...props} onLayout={event => list.getRef()?.getLayout(index) && onLayout(event)} />;
}

/**
 * Rarely, a spare row keeps a place past the end and is drawn (Shopify/flash-list#2440). No prop
 * prevents that, but React mounts a boundary's children afresh, which clears the spare rows.
 */
class FreshStart extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (error && error.message !== ROW_IS_GONE) throw error;
    return this.props.children;
  }
}

export function RecyclingList(props) {
  return (
    <FreshStart>
      <FlashList CellRendererComponent={Cell} {...props} />
    </FreshStart>
  );
}
