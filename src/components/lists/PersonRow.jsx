import {joinWithDot} from '../../utils/text';
import Avatar from '../graphics/Avatar';
import ListRow from './ListRow';

/** A ListRow with the avatar, name, title and company of `person`. */
export default function PersonRow({person, ...rowProps}) {
  return (
    <ListRow
      leading={<Avatar person={person} size={46} />}
      title={person.name}
      subtitle={joinWithDot(person.title, person.company)}
      numberOfLines={2}
      chevron={false}
      {...rowProps}
    />
  );
}
