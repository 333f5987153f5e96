import Chip from '../../components/chips/Chip';
import ChipRow from '../../components/chips/ChipRow';
import {formatTag} from '../../utils/text';

export default function TagChips({tags, isCentered, children}) {
  return (
    <ChipRow isCentered={isCentered}>
      {tags.map(tag => (
        <Chip key={tag} label={formatTag(tag)} />
      ))}
      {children}
    </ChipRow>
  );
}
