import { z } from 'zod';
import { hasAccess } from '../access/access';
import type { Entitlement } from '../access/entitlement';
import { ingredientSchema } from './ingredient';
import { dailyActionSchema, lessonSchema, phaseTemplateSchema } from './path-content';
import { recipeSchema } from './recipe';
import { routineSchema } from './routine';

/** All content, each list in the editor's order. Lessons are in reading order. */
export const catalogueSchema = z.object({
  ingredients: z.array(ingredientSchema),
  recipes: z.array(recipeSchema),
  routines: z.array(routineSchema),
  lessons: z.array(lessonSchema),
  actions: z.array(dailyActionSchema),
  phases: z.array(phaseTemplateSchema),
});
export type Catalogue = z.infer<typeof catalogueSchema>;

export const contentQuerySchema = z.object({
  /** The `version` of the response that the phone has stored. */
  version: z.string().max(100).optional(),
});

export const contentResponseSchema = z.object({
  /** Changes with the content and with the user's access to it. */
  version: z.string(),
  /** `null` when the request's `version` is current. */
  catalogue: catalogueSchema.nullable(),
});
export type ContentResponse = z.infer<typeof contentResponseSchema>;

/** `path` includes `premium`, because a plan can hold any recipe or routine. */
export type ContentAccess = 'free' | 'premium' | 'path';

export function getContentAccess(entitlements: readonly Entitlement[]): ContentAccess {
  if (hasAccess(entitlements, 'path')) return 'path';
  return hasAccess(entitlements, 'premium_content') ? 'premium' : 'free';
}

function lockIfPremium<Item extends { isPremium: boolean }>(item: Item): Item {
  return item.isPremium ? { ...item, body: null } : item;
}

/** Removes the bodies, actions and phase templates that `access` does not cover. */
export function restrictCatalogue(catalogue: Catalogue, access: ContentAccess): Catalogue {
  if (access === 'path') return catalogue;
  const { recipes, routines, lessons } = catalogue;
  return {
    ingredients: catalogue.ingredients,
    recipes: access === 'premium' ? recipes : recipes.map(lockIfPremium),
    routines: access === 'premium' ? routines : routines.map(lockIfPremium),
    lessons: lessons.map((lesson) => ({ ...lesson, body: null })),
    actions: [],
    phases: [],
  };
}
