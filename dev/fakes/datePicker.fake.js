import dayjs from 'dayjs';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../js/components/Button';
import {IconButton} from '../../js/components/IconButton';
import {Text} from '../../js/components/Text';

const DAY_WIDTH_PERCENT = 14.28;

function Picker({value, maximumDate, onSelect}) {
  const [month, setMonth] = useState(dayjs(value).startOf('month'));
  const days = Array.from({length: month.daysInMonth()}, (_, dayIndex) => month.add(dayIndex, 'day'));
  return (
    <View>
      <View style={styles.header}>
        <IconButton icon="chevron-left" label="Previous month" onPress={() => setMonth(month.subtract(1, 'month'))} />
        <Text variant="rowTitle">{month.format('MMMM YYYY')}</Text>
        <IconButton icon="chevron-right" label="Next month" onPress={() => setMonth(month.add(1, 'month'))} />
      </View>
      <View style={styles.days}>
        <View style={{width: `${month.day() * DAY_WIDTH_PERCENT}%`}} />
        {days.map(day => (
          <Button
            key={day.date()}
            label={day.format('D')}
            aria-label={day.format('YYYY-MM-DD')}
            variant={day.isSame(value, 'day') ? 'primary' : 'text'}
            isCompact
            isDisabled={day.isAfter(maximumDate)}
            onPress={() => onSelect(day.toDate())}
            style={styles.day}
          />
        ))}
      </View>
    </View>
  );
}

/** An inline calendar, like the one on iOS. Each day's button is named by its `YYYY-MM-DD` date. */
export const fakeDatePicker = {isDialog: false, Picker};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  days: {flexDirection: 'row', flexWrap: 'wrap'},
  day: {width: `${DAY_WIDTH_PERCENT}%`, paddingHorizontal: 0},
});
