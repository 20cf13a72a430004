type ArchiveProblem =
  | 'foreign'
  | 'damaged'
  | 'damagedMember'
  | 'missingMember'
  | 'oversizedMember'
  | 'encrypted'
  | 'unsupportedCompression'
  | 'multipleExports'
  | 'newerFormat';

/** An archive cannot be written or restored. `memberPath` names the ZIP member at fault. */
export class ArchiveError extends Error {
  readonly problem: ArchiveProblem;
  readonly memberPath: string;

  constructor(problem: ArchiveProblem, memberPath = '') {
    super(`Invalid archive: problem=${problem}, memberPath="${memberPath}"`);
    this.problem = problem;
    this.memberPath = memberPath;
  }
}
