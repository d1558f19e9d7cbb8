import type { Store } from '../store/store';

export interface Command {
  /** What follows the command's name, such as `[folder]`. */
  usage: string;
  summary: string;
  /** Resolves to what to tell the operator. Throws `OperatorError` for a mistake of theirs. */
  run(args: string[], database: { store: Store; url: string }): Promise<string>;
}
