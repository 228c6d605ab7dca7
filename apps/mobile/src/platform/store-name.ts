export interface StoreOwner {
  server: string;
  userId: string;
}

/** One database for each user of each server, under a name that is safe for a file. */
export function storeName({ server, userId }: StoreOwner): string {
  return `threads-${server}-${userId}`.replace(/[^\w-]+/g, '_');
}
