/** Something that the person running the command can put right: shown with no stack. */
export class OperatorError extends Error {}
