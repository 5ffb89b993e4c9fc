// It measures and drags on the native side. This keeps its rows, and lets a test call `onDragEnd`.
jest.mock('react-native-sortables', () => {
  const { createElement, Fragment } = require('react');
  const Grid = ({ data, renderItem, keyExtractor, onDragEnd }) =>
    createElement(
      'SortableGrid',
      { testID: 'sortable', onDragEnd },
      data.map((item, index) =>
        createElement(Fragment, { key: keyExtractor(item) }, renderItem({ item, index })),
      ),
    );
  return { __esModule: true, default: { Grid, Handle: ({ children }) => children } };
});
