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
import type { ReportDocument, SectionContent, SectionContext } from './report-document';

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
  const dates = `${formatDate(range.startDate, 'longWithYear')} to ${formatDate(range.endDate, 'longWithYear')}`;
  return {
    title: 'Health summary',
    subtitle: `A personal record of living with PCOS (also called PMOS), for ${dates} (${countRangeDays(range)} days).`,
    highlights: sections.map(({ title, highlight }) => ({ title, text: highlight })),
    questions: compact(options.questions.split('\n').map((line) => line.trim())),
    tables: sections.filter((section) => section.rows.length > 0),
    footnote: `Self-recorded in PCOS Tracker and prepared on ${formatDate(context.today, 'longWithYear')}. It is not a diagnosis, and no clinician has checked it.`,
  };
}
