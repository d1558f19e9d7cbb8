/** How far a phone has got with one journal. To the phone it is opaque text. */
export interface Cursor {
  epoch: string;
  /** The phone has every change up to this rev. */
  rev: number;
  /** A digest of the parts of the file that can change without a rev. */
  standing: string;
  /** Partway through the pages: the days from `date` on have been sent as of `rev`. */
  page?: { rev: number; date: string };
}

const CURSOR = /^([\w-]+)\.(\d{1,15})\.([\w-]+)(?:\.(\d{1,15})\.(\d{4}-\d\d-\d\d))?$/;

export const formatCursor = ({ epoch, rev, standing, page }: Cursor) =>
  [epoch, rev, standing, ...(page ? [page.rev, page.date] : [])].join('.');

export function parseCursor(text: string): Cursor | undefined {
  const [, epoch, rev, standing, pageRev, date] = CURSOR.exec(text) ?? [];
  if (!epoch || !standing) {
    return undefined;
  }
  return {
    epoch,
    rev: Number(rev),
    standing,
    page: date ? { rev: Number(pageRev), date } : undefined,
  };
}
