import { Pill } from '../Pill';
import { Row } from '../Row';
import { capitalized } from './wording';

interface Props {
  tags: readonly string[];
  onSearch(query: string): void;
  centered?: boolean;
}

const wordsOf = (tag: string) => capitalized(tag.replace(/-/g, ' '));

export function TagPills({ tags, onSearch, centered }: Props) {
  return (
    <Row wrap justify={centered ? 'center' : undefined}>
      {tags.map(wordsOf).map(words => (
        <Pill key={words} label={words} onPress={() => onSearch(words)} />
      ))}
    </Row>
  );
}
