// The library's own header and days go by the phone's date, and label themselves in English only.
import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { lastBookableDate } from '#rules/booking.js';
import { openingOn } from '#rules/hours.js';
import { taiwanDate, WEEK } from '#rules/time.js';
import { now } from '../../services/backend';
import { formatAs, formatDay } from '../../services/format';
import { colors, radii, space, touchSize } from '../../theme';
import IconButton from '../layout/iconButton';
import Row from '../layout/row';
import Text from '../layout/text';
import TightText from '../layout/tightText';
import Touchable from '../layout/touchable';

const Choice = createContext();
const theme = { weekVerticalMargin: 0 };

function Header({ month, addMonth }) {
  const { t } = useTranslation();
  const { today, last } = useContext(Choice);
  const shown = month.toString('yyyy-MM');
  const arrow = (step, icon, label, end) => (
    <IconButton
      icon={icon}
      color="primary"
      label={t(label)}
      disabled={end.startsWith(shown)}
      onPress={() => addMonth(step)}
    />
  );
  return (
    <>
      <Row spread>
        {arrow(-1, 'chevron-back', 'centres.previousMonth', today)}
        <Text bold>{formatAs(`${shown}-01`, 'month')}</Text>
        {arrow(1, 'chevron-forward', 'centres.nextMonth', last)}
      </Row>
      <Row gap="none" aria-hidden>
        {WEEK.map((weekday) => (
          <Text key={weekday} variant="caption" color="muted" center style={styles.weekday}>
            {t(`weekday.${weekday}`)}
          </Text>
        ))}
      </Row>
    </>
  );
}

function Day({ date: { dateString: date, day } }) {
  const { t } = useTranslation();
  const { centre, today, last, value, onChange } = useContext(Choice);
  const isClosed = !openingOn(centre, date);
  const isChosen = date === value;
  const ink = isClosed ? 'muted' : 'strong';
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      label={isClosed ? t('centres.closedDay', { day: formatDay(date) }) : formatDay(date)}
      disabled={date < today || date > last}
      style={[styles.day, date === today && styles.today, isChosen && styles.chosen]}
      onPress={() => onChange(date)}
    >
      <Text mono color={isChosen ? 'inverse' : ink} style={isClosed && styles.closed}>
        {day}
      </Text>
    </Touchable>
  );
}

/** A closed day is struck through but can be chosen, so that the screen can say why it has no times. */
export default function VisitCalendar(choice) {
  const [today] = useState(() => taiwanDate(now()));
  return (
    <Choice.Provider value={{ ...choice, today, last: lastBookableDate(today) }}>
      <TightText>
        <Calendar
          current={choice.value}
          firstDay={WEEK[0]}
          hideExtraDays
          theme={theme}
          customHeader={Header}
          dayComponent={Day}
        />
      </TightText>
    </Choice.Provider>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1, marginBottom: space.xs },
  day: {
    alignSelf: 'stretch',
    minHeight: touchSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  today: { backgroundColor: colors.fill },
  chosen: { backgroundColor: colors.primary },
  closed: { textDecorationLine: 'line-through' },
});
