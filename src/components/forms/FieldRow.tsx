import type { ReactNode } from 'react';
import { Row } from '../Row';

/** Fields with `grow`, side by side for as long as they fit. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <Row gap="md" align="flex-start" wrap>
      {children}
    </Row>
  );
}
