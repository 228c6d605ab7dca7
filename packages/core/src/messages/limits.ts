/** As the user sees them, with a name for each mention. */
export const MOST_BODY_CHARACTERS = 5000;
