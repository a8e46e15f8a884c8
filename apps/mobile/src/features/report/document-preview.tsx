import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, ListCard } from '../../ui/card';
import { QuestionHeader, SectionHeader } from '../../ui/headers';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useHasLargeText } from '../../ui/use-has-large-text';
import type { ReportDocument, ReportFact } from './report-document';

function FactGrid({ facts }: { facts: ReportFact[] }): ReactNode {
  const width = useHasLargeText() || facts.length === 1 ? '100%' : '50%';
  return (
    <Row isWrapping gap="none" align="flex-start">
      {facts.map(({ label, value, detail }, index) => (
        <Column
          key={index}
          accessible
          role="group"
          aria-label={compact([label, value, detail]).join(', ')}
          style={[styles.fact, { width }]}
        >
          {label !== undefined && (
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          )}
          <Text variant="bodyStrong">{value}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

function OverviewCard({ title, finding, facts }: ReportDocument['overviews'][number]): ReactNode {
  return (
    <Card gap="xs">
      <Text variant="section" role="heading">
        {title}
      </Text>
      <Text>{finding}</Text>
      {facts.length > 0 && <FactGrid facts={facts} />}
    </Card>
  );
}

function QuestionsCard({ questions }: { questions: string[] }): ReactNode {
  return (
    <Card gap="xs" tone="primary">
      <Text variant="section" role="heading">
        My questions
      </Text>
      {questions.map((question, index) => (
        <Text key={index}>{`${index + 1}. ${question}`}</Text>
      ))}
    </Card>
  );
}

// A phone is too narrow for the columns, so each row lists its values under its first cell.
function TablePreview({ title, note, columns, rows }: ReportDocument['tables'][number]): ReactNode {
  const [, ...labels] = columns;
  return (
    <Column gap="md">
      <SectionHeader title={`${title} in detail`} />
      <Text variant="caption" color="textMuted">
        {note}
      </Text>
      <ListCard>
        {rows.map(({ cells: [heading, ...values] }, rowIndex) => (
          <Column key={rowIndex} gap="xxs" accessible style={styles.row}>
            <Text variant="bodyStrong">{heading}</Text>
            {labels.map((label, index) => (
              <Row key={label} justify="space-between" isWrapping style={styles.line}>
                <Text variant="caption" color="textMuted">
                  {label}
                </Text>
                <Text variant="caption">{values[index]}</Text>
              </Row>
            ))}
          </Column>
        ))}
      </ListCard>
    </Column>
  );
}

/** The content of the PDF, laid out for a phone. */
export function DocumentPreview({ report }: { report: ReportDocument }): ReactNode {
  return (
    <>
      <QuestionHeader title={report.title} hint={report.subtitle} />
      {report.overviews.map((overview) => (
        <OverviewCard key={overview.title} {...overview} />
      ))}
      {report.questions.length > 0 && <QuestionsCard questions={report.questions} />}
      {report.tables.map((table) => (
        <TablePreview key={table.title} {...table} />
      ))}
      <Text variant="caption" color="textMuted">
        {report.disclaimer}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  fact: { paddingTop: SPACING.md, paddingRight: SPACING.sm },
  row: { paddingVertical: SPACING.md },
  line: { rowGap: SPACING.none },
});
