import type { DailyAction, Lesson } from '@pcos/core';
import type { ActionSource, Citation, LessonSource } from './source-schemas';

const WORDS_PER_MINUTE = 200;
const WEIGHT_PATTERN = /weigh|calori|kcal|obes|\b(bmi|kg|kilos?)\b/i;

export function buildLesson(source: LessonSource, citations: readonly Citation[]): Lesson {
  const { sections, evidence, suggestion, sources: sourceIds, ...teaser } = source;
  const sources = sourceIds.map((sourceId) => {
    const citation = citations.find(({ id }) => id === sourceId);
    if (citation) return { title: citation.title, url: citation.url };
    throw new Error(
      `Invalid source "${sourceId}" in lesson "${source.id}": it is not in sources.yaml`,
    );
  });
  const text = [
    teaser.title,
    teaser.summary,
    ...sections.flatMap(({ heading, paragraphs }) => [heading, ...paragraphs]),
    evidence,
    suggestion,
  ].join(' ');
  const sourceTitles = sources.map(({ title }) => title).join(' ');
  return {
    ...teaser,
    kind: 'lesson',
    minutes: Math.ceil(text.split(/\s+/).length / WORDS_PER_MINUTE),
    mentionsWeight: WEIGHT_PATTERN.test(`${text} ${sourceTitles}`),
    body: { sections, evidence, suggestion, sources },
  };
}

export function buildAction(source: ActionSource): DailyAction {
  const mentionsWeight = WEIGHT_PATTERN.test(`${source.title} ${source.summary}`);
  return { ...source, kind: 'action', mentionsWeight };
}
