import { z } from 'zod';
import { contentIdSchema } from './content-item';

/** Two offline phones can each create one for the same `contentId`. */
export const favouriteSchema = z.object({ id: z.uuid(), contentId: contentIdSchema });
export type Favourite = z.infer<typeof favouriteSchema>;
