import Card from '../../components/layout/Card';
import Text from '../../components/text/Text';
import TagChips from './TagChips';

/** @param {{person: import('../../services/api/generated/schema').Contact}} props */
export default function AboutCard({person: {bio, interests}}) {
  if (!bio && interests.length === 0) {
    return null;
  }
  return (
    <Card>
      <Text role="heading" variant="heading">
        About
      </Text>
      {Boolean(bio) && <Text>{bio}</Text>}
      {interests.length > 0 && <TagChips tags={interests} />}
    </Card>
  );
}
