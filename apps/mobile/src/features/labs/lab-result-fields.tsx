import type { LabResult } from '@pcos/core';
import { uniq } from 'es-toolkit';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useRecords } from '../../account/use-records';
import { DateChip } from '../../ui/date-chips';
import { FormTextField } from '../../ui/form';
import { Column, Row } from '../../ui/layout';
import { SuggestionChips } from '../../ui/suggestion-chips';
import { Text } from '../../ui/text';
import { useHasLargeText } from '../../ui/use-has-large-text';
import { LockedDateHint } from '../logs';
import commonTests from './common-tests.json';

function listCommonUnits(testName: string): string[] {
  return commonTests.find(({ name }) => name === testName)?.units ?? [];
}

/** Returns the unit of the test's latest result, or its only common unit, or an empty string. */
function getDefaultUnit(testName: string, storedResults: LabResult[]): string {
  const [firstUnit = '', ...otherUnits] = listCommonUnits(testName);
  const latestResult = storedResults.find((result) => result.testName === testName);
  return latestResult?.unit ?? (otherUnits.length === 0 ? firstUnit : '');
}

function ValueFields(): ReactNode {
  const isStacked = useHasLargeText();
  const Container = isStacked ? Column : Row;
  return (
    <Container gap="md" align={isStacked ? 'stretch' : 'flex-start'}>
      <Column isFlexible={!isStacked}>
        <FormTextField name="value" label="Result" keyboardType="numbers-and-punctuation" />
      </Column>
      <Column isFlexible={!isStacked}>
        <FormTextField name="unit" label="Unit" autoCapitalize="none" autoCorrect={false} />
      </Column>
    </Container>
  );
}

export function LabResultFields(): ReactNode {
  const { values, setValues, setFieldValue } = useFormikContext<LabResult>();
  const storedResults = useRecords('labResult') ?? [];
  const testNames = uniq([
    ...storedResults.map(({ testName }) => testName),
    ...commonTests.map(({ name }) => name),
  ]);

  function selectTest(testName: string): void {
    if (testName === values.testName) return;
    void setValues({ ...values, testName, unit: getDefaultUnit(testName, storedResults) });
  }

  return (
    <>
      <Row justify="space-between" isWrapping>
        <Text variant="bodyStrong">Date of the test</Text>
        <DateChip
          label="Date of the test"
          value={values.localDate}
          onChange={(date) => setFieldValue('localDate', date)}
        />
      </Row>
      <LockedDateHint date={values.localDate} />
      <FormTextField name="testName" label="Test" placeholder="Choose one or type its name" />
      <SuggestionChips
        name="testName"
        label="Suggested names"
        suggestions={testNames}
        isScrolling
        onChange={selectTest}
      />
      <ValueFields />
      <SuggestionChips
        name="unit"
        label="Suggested units"
        suggestions={listCommonUnits(values.testName)}
      />
      <FormTextField
        name="referenceRange"
        label="The lab's range (optional)"
        placeholder="As printed on the report"
      />
      <FormTextField name="note" label="Note (optional)" />
    </>
  );
}
