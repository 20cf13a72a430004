/** A defect of an input file. The message names the cause and is shown to the operator. */
export class ImportError extends Error {}
