import DateTimePicker from '@react-native-community/datetimepicker';
import {Platform} from 'react-native';

const isDialog = Platform.OS === 'android';

function Picker({onSelect, ...pickerProps}) {
  return (
    <DateTimePicker
      mode="date"
      display={isDialog ? 'default' : 'inline'}
      onValueChange={(event, date) => onSelect(date)}
      {...pickerProps}
    />
  );
}

/** On Android `Picker` opens the system dialog when it mounts; on iOS it is an inline calendar. */
export const datePicker = {isDialog, Picker};
