export type PhotoBytes = Uint8Array<ArrayBuffer>;

/** The meal photos of one account on this phone, by meal ID. */
export interface PhotoFiles {
  /** Stores a photo where the system never purges it. */
  save: (mealId: string, bytes: PhotoBytes) => Promise<void>;
  /** Lets the system purge a photo that the server holds. */
  markEvictable: (mealId: string) => Promise<void>;
  read: (mealId: string) => Promise<PhotoBytes | null>;
  getUri: (mealId: string) => Promise<string | null>;
  listMealIds: () => Promise<string[]>;
  delete: (mealId: string) => Promise<void>;
}
