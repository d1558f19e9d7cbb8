import type { ReactNode } from 'react';
import { Card } from '../Card';
import { LeadCard } from '../LeadCard';

interface Props {
  lead: boolean;
  label: string;
  testID: string;
  children: ReactNode;
}

/** The menu leads a meal's screen until something is eaten, and the targets lead after that. */
export function MealCard({ lead, label, ...card }: Props) {
  return lead ? <LeadCard eyebrow={label} {...card} /> : <Card label={label} {...card} />;
}
