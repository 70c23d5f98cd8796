import { View } from 'react-native';

const ROW_IS_GONE = 'index out of bounds, not enough layouts';

/**
 * A FlashList's `CellRendererComponent`. A row can report its size after the list has lost it, and
 * FlashList then throws where no error boundary can catch it, which closes the app.
 */
export default function ListCell({ index, onLayout, ...view }) {
  function report(event) {
    try {
      onLayout(event);
    } catch (error) {
      if (error.message !== ROW_IS_GONE) throw error;
    }
  }
  return <View {...view} onLayout={report} />;
}
