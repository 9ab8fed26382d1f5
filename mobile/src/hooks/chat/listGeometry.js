// Where a FlashList's rows and window lie, in points from the top of its first row.
// Its own viewability goes by index, so it says nothing when the rows are replaced in place, and
// by shares of a row, which cannot tell that all of one taller than the window has been shown.
import clamp from 'lodash/clamp';

/** Null until the list is laid out, and while it has no room. `endTop` is `top` at the very end. */
export function geometryOf(list) {
  if (!list?.getLayout(0)) return null;
  const { height } = list.getWindowSize();
  if (height <= 0) return null;
  const padding = list.getFirstItemOffset();
  const endTop = Math.max(list.getChildContainerDimensions().height + padding - height, -padding);
  // Until its first scroll event, FlashList takes its initial row to be at the top, even if the
  // list is too short for that.
  const top = clamp(list.getAbsoluteLastScrollOffset() - padding, -padding, endTop);
  const rows = list.props.data.flatMap(({ message }, index) => {
    const layout = list.getLayout(index);
    return layout && !message.isUnsent ? { ...layout, message, seq: message.seq } : [];
  });
  return { top, bottom: top + height, endTop, rows };
}
