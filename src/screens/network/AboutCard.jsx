import {View} from 'react-native';

import Card from '../../components/layout/Card';
import Text from '../../components/text/Text';
import {joinWithDot} from '../../utils/text';
import TagChips from './TagChips';

// On a narrow screen with large text, PersonHeader truncates anything longer.
const MAX_HEADER_NAME_LENGTH = 32;
const MAX_HEADER_POSITION_LENGTH = 52;

/** @param {{person: import('../../services/api/generated/schema').Contact}} props */
export default function AboutCard({person: {name, title, company, bio, interests}}) {
  const position = joinWithDot(title, company);
  const repeatsHeader =
    name.length > MAX_HEADER_NAME_LENGTH || position.length > MAX_HEADER_POSITION_LENGTH;

  if (!repeatsHeader && !bio && interests.length === 0) {
    return null;
  }
  return (
    <Card>
      <Text role="heading" variant="heading">
        About
      </Text>
      {repeatsHeader && (
        <View>
          <Text variant="label">{name}</Text>
          {Boolean(position) && <Text color="textSecondary">{position}</Text>}
        </View>
      )}
      {Boolean(bio) && <Text>{bio}</Text>}
      {interests.length > 0 && <TagChips tags={interests} />}
    </Card>
  );
}
