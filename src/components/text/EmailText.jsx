import {formatEmail} from '../../utils/text';
import Text from './Text';

/** Ends the sentence of a parent Text with `email`, in bold and on a line of its own. */
export default function EmailText({email}) {
  return <Text variant="label">{`\n${formatEmail(email)}`}</Text>;
}
