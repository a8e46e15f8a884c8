import { z } from 'zod';
import { goalSchema } from '../profile/profile';
import { contentTextSchema, teaserSchema } from './content-item';

/** In the order of a plan. */
export const planPhaseSchema = z.enum(['foundation', 'build', 'sustain']);
export type PlanPhase = z.infer<typeof planPhaseSchema>;

const planItemSchema = teaserSchema.extend({
  /** Empty for an item that suits every goal. */
  goals: z.array(goalSchema),
  /** The earliest phase that the item suits. */
  phase: planPhaseSchema,
  /** True when any of its text mentions body weight or calories. */
  mentionsWeight: z.boolean(),
});

export const lessonBodySchema = z.object({
  sections: z
    .array(z.object({ heading: contentTextSchema, paragraphs: z.array(contentTextSchema).min(1) }))
    .min(1),
  /** How far the sources support the lesson. */
  evidence: contentTextSchema,
  /** One action to try after reading. */
  suggestion: contentTextSchema,
  sources: z
    .array(z.object({ title: contentTextSchema, url: z.url({ protocol: /^https?$/ }) }))
    .min(1),
});
export type LessonBody = z.infer<typeof lessonBodySchema>;

export const lessonSchema = planItemSchema.extend({
  kind: z.literal('lesson'),
  /** `null` when locked. */
  body: lessonBodySchema.nullable(),
});
export type Lesson = z.infer<typeof lessonSchema>;

/** The screens that a daily action can open. */
const actionDestinationSchema = z.enum([
  'symptom_log',
  'cycles',
  'supplements',
  'patterns',
  'lab_results',
  'doctor_report',
]);
export type ActionDestination = z.infer<typeof actionDestinationSchema>;

/** `summary` says what to do. An action can be repeated, and assumes no diet or equipment. */
export const dailyActionSchema = planItemSchema.extend({
  kind: z.literal('action'),
  topic: z.enum(['food', 'movement', 'sleep', 'mind', 'tracking', 'care']),
  /** Set when the action is done inside the app. */
  destination: actionDestinationSchema.optional(),
});
export type DailyAction = z.infer<typeof dailyActionSchema>;

export const phaseTemplateSchema = teaserSchema.omit({ minutes: true }).extend({
  kind: z.literal('phase'),
  id: planPhaseSchema,
  /** The phase's fraction of the plan's weeks. The three add up to 1. */
  weekShare: z.number().positive().max(1),
  /** Added to the routine level at which the user starts. */
  levelIncrease: z.int().min(0),
  /** The routine category of each day of a week. Strength days are never consecutive. */
  workoutWeek: z.array(z.enum(['strength', 'walking', 'mobility', 'wind_down', 'rest'])).length(7),
});
export type PhaseTemplate = z.infer<typeof phaseTemplateSchema>;
