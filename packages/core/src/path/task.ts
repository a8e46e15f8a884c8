import { v5 as deriveUuid } from 'uuid';
import { z } from 'zod';
import { contentIdSchema } from '../content/content-item';
import { calendarDateSchema } from '../time/calendar-date';

const activitySlotSchema = z.enum(['lesson', 'workout', 'action']);
export type ActivitySlot = z.infer<typeof activitySlotSchema>;

/** In the order of a day. */
export const mealSlotSchema = z.enum([
  'breakfast',
  'morning_snack',
  'lunch',
  'afternoon_snack',
  'dinner',
]);
export type MealSlot = z.infer<typeof mealSlotSchema>;

/** A swap, a tick or both, for one slot of one day. It takes precedence over the plan's content. */
export const pathTaskSchema = z.object({
  id: z.uuid(),
  planId: z.uuid(),
  localDate: calendarDateSchema,
  slot: z.enum([...activitySlotSchema.options, ...mealSlotSchema.options]),
  contentId: contentIdSchema,
  isDone: z.boolean(),
});
export type PathTask = z.infer<typeof pathTaskSchema>;

/** An ingredient that is ticked on one week's shopping list. */
export const shoppingTickSchema = z.object({
  id: z.uuid(),
  planId: z.uuid(),
  /** The first day of the week. */
  localDate: calendarDateSchema,
  ingredientId: contentIdSchema,
  /** What the list asked for when it was ticked. A swap that needs more clears the tick. */
  quantity: z.number().positive(),
});
export type ShoppingTick = z.infer<typeof shoppingTickSchema>;

// IDs are derived from the natural key, so that two offline phones write the same record.

export function createPathTask(task: Omit<PathTask, 'id'>): PathTask {
  return { ...task, id: deriveUuid(`task/${task.localDate}/${task.slot}`, task.planId) };
}

export function createShoppingTick(tick: Omit<ShoppingTick, 'id'>): ShoppingTick {
  const name = `shopping/${tick.localDate}/${tick.ingredientId}`;
  return { ...tick, id: deriveUuid(name, tick.planId) };
}
