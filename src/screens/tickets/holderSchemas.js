import {emailSchema} from '../../utils/accountSchemas';
import {createTextSchema} from '../../utils/forms';

const MAX_NAME_LENGTH = 100;

export const HOLDER_NAME_SCHEMA = createTextSchema(MAX_NAME_LENGTH).required('Enter a name.');
export const HOLDER_EMAIL_SCHEMA = emailSchema.notRequired();
