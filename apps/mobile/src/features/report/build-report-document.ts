import {
  countRangeDays,
  reportSectionSchema,
  type ReportOptions,
  type ReportSection,
  type Settings,
} from '@pcos/core';
import { compact } from 'es-toolkit';
import { buildMealSection, buildWeightSection } from './body-sections';
import { buildCycleSection } from './cycle-section';
import { buildLabSection, buildMedicineSection, buildSymptomSection } from './log-sections';
import type { ReportDocument, ReportFact, SectionContent, SectionContext } from './report-document';

/** Two rows of the first page's grid. */
const MAX_OVERVIEW_FACT_COUNT = 8;

export const REPORT_SECTIONS: Record<
  ReportSection,
  { title: string; buildContent: (context: SectionContext) => SectionContent }
> = {
  cycles: { title: 'Periods and cycles', buildContent: buildCycleSection },
  symptoms: { title: 'Symptoms', buildContent: buildSymptomSection },
  medicines: { title: 'Medicines and supplements', buildContent: buildMedicineSection },
  labs: { title: 'Lab results', buildContent: buildLabSection },
  weight: { title: 'Weight', buildContent: buildWeightSection },
  meals: { title: 'Meals', buildContent: buildMealSection },
};

export function listAvailableSections({ hideWeight }: Settings): ReportSection[] {
  return reportSectionSchema.options.filter((section) => section !== 'weight' || !hideWeight);
}

/** Replaces the facts that do not fit with their count. */
function truncateFacts(facts: ReportFact[]): ReportFact[] {
  if (facts.length <= MAX_OVERVIEW_FACT_COUNT) return facts;
  const keptFacts = facts.slice(0, MAX_OVERVIEW_FACT_COUNT - 1);
  return [
    ...keptFacts,
    { value: `${facts.length - keptFacts.length} more`, detail: 'in the table' },
  ];
}

export function buildReportDocument(
  context: SectionContext,
  options: ReportOptions,
): ReportDocument {
  const { formatDate } = context.formatter;
  const { range } = context.summary;
  const sections = listAvailableSections(context.settings)
    .filter((section) => options.sections.includes(section))
    .map((section) => ({
      title: REPORT_SECTIONS[section].title,
      ...REPORT_SECTIONS[section].buildContent(context),
    }));
  const rangeText = [range.startDate, range.endDate]
    .map((date) => formatDate(date, 'longWithYear'))
    .join(' to ');
  return {
    title: 'Health summary',
    subtitle: `A personal record of living with PCOS (also called PMOS), for ${rangeText} (${countRangeDays(range)} days).`,
    rangeText,
    overviews: sections.map(({ title, overview: { finding, facts } }) => ({
      title,
      finding,
      facts: truncateFacts(facts),
    })),
    questions: compact(options.questions.split('\n').map((line) => line.trim())),
    tables: sections
      .map(({ title, table }) => ({ title, ...table }))
      .filter(({ rows }) => rows.length > 0),
    disclaimer: `Self-recorded in PCOS Tracker and prepared on ${formatDate(context.today, 'longWithYear')}. It is not a diagnosis, and no clinician has checked it.`,
  };
}
