/** A failure that the user can act on. Its message is shown as it is, with no stack. */
export class SetupError extends Error {}
