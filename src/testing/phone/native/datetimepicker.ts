jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => require('react').createElement('DateTimePicker', { testID: 'date-picker', ...props }),
}));
