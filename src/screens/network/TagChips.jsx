import Chip from '../../components/chips/Chip';
import ChipRow from '../../components/chips/ChipRow';
import {useTagSpellings} from '../../hooks/useTagSpellings';
import {formatTag} from '../../utils/text';

export default function TagChips({tags, isCentered, children}) {
  const spellings = useTagSpellings(tags);

  return (
    <ChipRow isCentered={isCentered}>
      {spellings.map(tag => (
        <Chip key={tag} label={formatTag(tag)} />
      ))}
      {children}
    </ChipRow>
  );
}
