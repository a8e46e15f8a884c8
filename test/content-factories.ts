import type { Catalogue, Ingredient, Lesson, Recipe, Routine } from '@pcos/core';

export function buildIngredient(overrides: Partial<Ingredient> = {}): Ingredient {
  return {
    id: 'feta',
    name: 'Feta',
    foodId: 'feta',
    aisle: 'chilled',
    unit: 'g',
    gramsPerUnit: 1,
    allergens: ['milk'],
    foodGroups: [],
    labelAdvice: null,
    ...overrides,
  };
}

export function buildRecipe(overrides: Partial<Recipe> = {}): Recipe {
  return {
    kind: 'recipe',
    id: 'lentil_salad',
    title: 'Lentil salad',
    summary: 'Sharp and crunchy.',
    illustration: 'salad',
    minutes: 15,
    isPremium: false,
    mealTypes: ['lunch'],
    cuisine: 'Greek',
    servingCount: 2,
    isMadeAhead: false,
    ingredientIds: ['feta'],
    diets: ['vegetarian', 'pescatarian'],
    allergens: ['milk'],
    foodGroups: [],
    servingG: 400,
    nutrientsPerServing: {
      calories: 507,
      carbsG: 41,
      proteinG: 24,
      fatG: 30,
      fibreG: 13,
      addedSugarG: 0,
    },
    score: 90,
    body: {
      ingredients: [{ ingredientId: 'feta', quantity: 100, preparation: null }],
      steps: ['Toss everything together.'],
      tip: 'Add the leaves last.',
    },
    ...overrides,
  };
}

/** Two rounds of a 60-second and a 45-second step, with rests of 10 seconds: 4 minutes. */
export function buildRoutine(overrides: Partial<Routine> = {}): Routine {
  const steps = [
    { name: 'Squat', seconds: 60, instruction: 'Sit and stand.', easierOption: 'Use a chair.' },
    { name: 'Bridge', seconds: 45, instruction: 'Lift your hips.', easierOption: 'Lift less.' },
  ];
  return {
    kind: 'routine',
    id: 'short_circuit',
    title: 'Short circuit',
    summary: 'Two movements.',
    illustration: 'muscle',
    minutes: 4,
    isPremium: false,
    category: 'strength',
    level: 1,
    equipment: [],
    body: { blocks: [{ title: 'Circuit', roundCount: 2, restSeconds: 10, steps }] },
    ...overrides,
  };
}

export function buildLesson(overrides: Partial<Lesson> = {}): Lesson {
  return {
    kind: 'lesson',
    id: 'fibre',
    title: 'Why fibre helps',
    summary: 'Where to find it.',
    illustration: 'broccoli',
    minutes: 3,
    goals: [],
    phase: 'foundation',
    mentionsWeight: false,
    body: {
      sections: [{ heading: 'What it does', paragraphs: ['Fibre comes from plants.'] }],
      evidence: 'This is general advice.',
      suggestion: 'Compare two loaves.',
      sources: [{ title: 'Fibre guide', url: 'https://example.com/fibre' }],
    },
    ...overrides,
  };
}

export function buildCatalogue(overrides: Partial<Catalogue> = {}): Catalogue {
  return {
    ingredients: [buildIngredient()],
    recipes: [buildRecipe()],
    routines: [buildRoutine()],
    lessons: [buildLesson()],
    actions: [],
    phases: [],
    ...overrides,
  };
}
