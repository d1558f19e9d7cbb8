import { Avatar } from '../Avatar';
import { ListRow, type ListRowProps } from '../ListRow';

interface Props extends Partial<ListRowProps> {
  name: string;
}

export function PersonRow({ name, title = name, ...row }: Props) {
  return <ListRow leading={<Avatar name={name} />} title={title} {...row} />;
}
