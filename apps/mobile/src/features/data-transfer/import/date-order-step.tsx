import type { DateOrder, DateQuestion } from '@pcos/core';
import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../../format/formatter';
import { Button } from '../../../ui/button';
import { ChoiceCard } from '../../../ui/choice-card';
import { NavigationHeader, QuestionHeader } from '../../../ui/headers';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { useAndroidBack } from '../../../ui/use-android-back';

const ORDER_LABELS: Record<DateOrder, string> = {
  day_first: 'Day, month, year',
  month_first: 'Month, day, year',
  year_first: 'Year, month, day',
};

interface DateOrderStepProps {
  question: DateQuestion;
  onAnswer: (dateOrder: DateOrder) => void;
  onBack: () => void;
}

export function DateOrderStep({ question, onAnswer, onBack }: DateOrderStepProps): ReactNode {
  const { formatDate } = useFormatter();
  const [selectedOrder, setSelectedOrder] = useState<DateOrder | null>(null);
  useAndroidBack(onBack);
  return (
    <Screen
      header={<NavigationHeader title="" onBack={onBack} />}
      footer={
        <Button
          label="Continue"
          isDisabled={selectedOrder === null}
          onPress={() => selectedOrder && onAnswer(selectedOrder)}
        />
      }
    >
      <QuestionHeader
        title={`Which date is ${question.text}?`}
        hint="The dates in this file can be read in more than one way. Your answer applies to all of them."
      />
      <Column gap="md" role="radiogroup" aria-label="Date order">
        {question.choices.map(({ dateOrder, date }) => (
          <ChoiceCard
            key={dateOrder}
            role="radio"
            title={formatDate(date, 'longWithYear')}
            subtitle={ORDER_LABELS[dateOrder]}
            isSelected={dateOrder === selectedOrder}
            onPress={() => setSelectedOrder(dateOrder)}
          />
        ))}
      </Column>
    </Screen>
  );
}
