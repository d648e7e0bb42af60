import type { ReactElement } from 'react';
import { Avatar, type Person } from '@/components/Avatar';
import { formatFullName } from '@/domain/rules/names';
import { ListRow, type ListRowProps } from './ListRow';

interface PersonRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  person: Person;
}

export function PersonRow({ person, ...rowProps }: PersonRowProps): ReactElement {
  return <ListRow title={formatFullName(person)} leading={<Avatar person={person} />} {...rowProps} />;
}
