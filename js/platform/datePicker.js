import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';

/**
 * Shows Android's dialog while it is mounted, with the props of its first render. The library's own component resets
 * the user's selection whenever a render changes a callback.
 */
export function DateDialog({value, maximumDate, onSelect, onDismiss}) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({value, maximumDate, onDismiss, onValueChange: (event, date) => onSelect(date)});
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

function InlineCalendar({onSelect, ...pickerProps}) {
  return (
    <DateTimePicker mode="date" display="inline" onValueChange={(event, date) => onSelect(date)} {...pickerProps} />
  );
}

export const datePicker = Platform.select({
  android: {isDialog: true, Picker: DateDialog},
  ios: {isDialog: false, Picker: InlineCalendar},
});
