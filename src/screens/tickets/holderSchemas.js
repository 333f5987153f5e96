import {emailSchema, MAX_NAME_LENGTH} from '../../utils/accountSchemas';
import {createTextSchema} from '../../utils/forms';

export const holderNameSchema = createTextSchema(MAX_NAME_LENGTH).required('Enter a name.');
export const holderEmailSchema = emailSchema.notRequired();
