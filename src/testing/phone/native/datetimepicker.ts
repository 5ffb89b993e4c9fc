import { device as mockDevice } from '../device';

jest.mock('@react-native-community/datetimepicker', () => {
  const { createElement, useEffect } = require('react');
  // Opening Android's dialog while it shows puts it back to `value`.
  const open = (props) => void mockDevice.dateDialogs.push(props);
  function AndroidPicker(props) {
    useEffect(() => open(props));
    return null;
  }
  const IosPicker = (props) => createElement('DateTimePicker', { testID: 'date-picker', ...props });
  return {
    __esModule: true,
    default: require('react-native').Platform.OS === 'ios' ? IosPicker : AndroidPicker,
    DateTimePickerAndroid: { open },
  };
});
