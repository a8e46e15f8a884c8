import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../format/formatter';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { RadioChips } from '../../ui/radio-chips';
import { Sheet, SheetBody } from '../../ui/sheet';
import { addMonths, type Month } from './calendar-month';

const MONTHS_PER_YEAR = 12;
/** The years offered before the shown month's, so that reopening the picker reaches further. */
const EARLIER_YEAR_COUNT = 15;

interface MonthPickerProps {
  month: Month;
  lastMonth: Month;
  onChange: (month: Month) => void;
  onClose: () => void;
}

function getYear(month: Month): number {
  return Number(month.slice(0, 4));
}

export function MonthPicker({ month, lastMonth, onChange, onClose }: MonthPickerProps): ReactNode {
  const { formatDate } = useFormatter();
  const [shownYear, setShownYear] = useState(getYear(month));
  const years = range(getYear(lastMonth), getYear(month) - EARLIER_YEAR_COUNT - 1, -1);
  const months = range(MONTHS_PER_YEAR).map((index) => addMonths(`${shownYear}-01`, index));
  return (
    <Sheet title={`Go to a month in ${shownYear}`} onClose={onClose}>
      <SheetBody>
        <RadioChips
          label="Year"
          options={years.map((year) => ({ value: year, label: String(year) }))}
          value={shownYear}
          isScrolling
          onChange={setShownYear}
        />
        <Row isWrapping>
          {months.map((option) => (
            <Button
              key={option}
              label={formatDate(`${option}-01`, 'monthName')}
              accessibilityLabel={formatDate(`${option}-01`, 'month')}
              variant={option === month ? 'filled' : 'tonal'}
              isCompact
              isDisabled={option > lastMonth}
              onPress={() => {
                onChange(option);
                onClose();
              }}
              style={{ flexBasis: '30%', flexGrow: 1 }}
            />
          ))}
        </Row>
      </SheetBody>
    </Sheet>
  );
}
