/* global jest */
// Metro resolves this entry through its `react-native` field. Jest would use `main`, a CommonJS
// build whose gesture callbacks Babel cannot convert to worklets.
module.exports = jest.requireActual(
  'react-native-gesture-handler/src/components/ReanimatedSwipeable',
);
